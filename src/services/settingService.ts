import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import type { Setting } from '@/domain/settings';
import type { Dependencies } from './serviceContext';

export function createSettingService({ database }: Dependencies<'database'>) {
  return {
    getValue: <Value>(setting: Setting<Value>) =>
      database.read((executor) => readSetting(executor, setting)),
    setValue: <Value>(setting: Setting<Value>, value: NoInfer<Value>) =>
      database.write((executor) => writeSetting(executor, setting, value)),
  };
}

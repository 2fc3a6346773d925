import { useServices } from '@/contexts/services';
import type { Setting } from '@/domain/settings';
import { showErrorToast } from '../toasts';
import { useLocalQuery } from './useLocalQuery';

/** Returns the stored value, which is undefined until it has loaded, and its setter. */
export function useSetting<Value>(setting: Setting<Value>) {
  const { settings } = useServices();
  const { data } = useLocalQuery(['settings', setting.key], () => settings.getValue(setting));
  const setValue = (value: Value) => settings.setValue(setting, value).catch(showErrorToast);
  return [data, setValue] as const;
}

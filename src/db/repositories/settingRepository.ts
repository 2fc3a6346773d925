import { eq } from 'drizzle-orm';
import type { Setting } from '@/domain/settings';
import type { Executor } from '../database';
import { settings } from '../schema/settings';

export async function readSetting<Value>(
  executor: Executor,
  setting: Setting<Value>,
): Promise<Value> {
  const row = await executor.select().from(settings).where(eq(settings.key, setting.key)).get();
  return row ? (JSON.parse(row.value) as Value) : setting.defaultValue;
}

export async function writeSetting<Value>(
  executor: Executor,
  setting: Setting<Value>,
  newValue: NoInfer<Value>,
): Promise<void> {
  const value = JSON.stringify(newValue);
  await executor
    .insert(settings)
    .values({ key: setting.key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
}

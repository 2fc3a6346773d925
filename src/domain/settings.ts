/** A typed key of the settings table. The value is stored as JSON. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

export function defineSetting<Value>(key: string, defaultValue: Value): Setting<Value> {
  return { key, defaultValue };
}

export const appSettings = {
  analyticsConsent: defineSetting<'unasked' | 'yes' | 'no'>('analyticsConsent', 'unasked'),
  backupEnabled: defineSetting('backupEnabled', true),
  cloudAiEnabled: defineSetting('cloudAiEnabled', false),
  /** The name of a built-in picture, or the `media/` path of the reader's photo. */
  background: defineSetting<string | null>('background', null),
  /** Opaque value from the platform's app picker. */
  blockSelection: defineSetting<string | null>('blockSelection', null),
};

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;

export const radii = { small: 12, medium: 16, sheet: 28, full: 999 } as const;

export const shadows = {
  control: '0 1px 4px rgba(0, 0, 0, 0.12)',
  cover: '0 6px 16px rgba(0, 0, 0, 0.24)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.18)',
} as const;

export const durationsMs = { press: 220, sheet: 240, tab: 120 } as const;

export const lightColors = {
  background: '#fcfcfc',
  sheetBackground: '#fcfcfc',
  cardBackground: '#f5f5f5',
  controlBackground: '#eaeaea',
  selectedControlBackground: '#ffffff',
  border: '#e0e0e0',
  inactiveFill: '#bdbdbd',
  text: '#202020',
  mutedText: '#636363',
  accentText: '#7434d9',
  accentFill: '#955ae9',
  accentTint: '#efe6fc',
  /** Background of a selected chip or switch; `onAccent` is legible on it. */
  accentSolid: '#7434d9',
  onAccent: '#ffffff',
  star: '#e09b00',
  successText: '#0b7a36',
  errorText: '#b00020',
  errorTint: '#fbe9ec',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0a0a0a',
  sheetBackground: '#161616',
  cardBackground: '#1e1e1e',
  controlBackground: '#2b2b2b',
  selectedControlBackground: '#484848',
  border: '#333333',
  inactiveFill: '#555555',
  text: '#ffffff',
  mutedText: '#a3a3a3',
  accentText: '#b388f5',
  accentTint: '#2a2038',
  star: '#f6c43c',
  successText: '#4cd983',
  errorText: '#ff7a88',
  errorTint: '#33191d',
};

export const primaryGradient = ['#6200ee', '#8a2be2'] as const;

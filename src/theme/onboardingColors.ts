/** Colours of the books and app icons that onboarding draws. */
export const onboardingColors = {
  amber: '#a5622b',
  berry: '#a04462',
  blue: '#24507c',
  cream: '#d9ccb2',
  gold: '#e3c366',
  green: '#2c6a58',
  plum: '#56386f',
  red: '#8c2226',
  rose: '#e0a5aa',
  sage: '#b5caa0',
  sky: '#8ab4cc',
  slate: '#30434e',
} as const;

/**
 * Opacity of the theme's background colour over a shelf background. `header` keeps `text` at a
 * contrast of 4.5 on any photo, and `plate` does so for `mutedText` and `accentText` too.
 */
export const scrimOpacities = { picture: 0.12, header: 0.6, plate: 0.9 } as const;

export const paywallGradient = ['#351566', '#0a0a0a'] as const;

export const statsColors = { streak: '#f0761c', pages: '#1a7fe0' } as const;

/** Gradients of the share images, from top to bottom. */
export const shareColors = {
  light: { background: ['#f6ecdb', '#e6d3b3'], board: ['#b98f5f', '#966c42'] },
  dark: { background: ['#2a1a4a', '#120d1f'], board: ['#77624b', '#54432f'] },
} as const;

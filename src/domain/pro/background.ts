export const BACKGROUND_PICTURES = [
  'walnut',
  'botanical',
  'forest',
  'dunes',
  'waves',
  'aurora',
  'nightSky',
  'marbled',
] as const;
export type BackgroundPicture = (typeof BACKGROUND_PICTURES)[number];

/** What is drawn behind the shelves. A photo's `uri` is valid for this launch only. */
export type Background = { name: 'none' | BackgroundPicture } | { name: 'photo'; uri: string };

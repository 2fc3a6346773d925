import type { IconName } from '@/components/ui/Icon';

export interface InstalledApp {
  /** Also the app's ID in a selection. */
  name: string;
  icon: IconName;
  hue: number;
}

export const HOME_APPS: InstalledApp[] = [
  { name: 'Social', icon: 'heart', hue: 350 },
  { name: 'Videos', icon: 'play', hue: 25 },
  { name: 'Chat', icon: 'chatbubble', hue: 150 },
  { name: 'News', icon: 'newspaper', hue: 260 },
  { name: 'Mail', icon: 'mail', hue: 235 },
  { name: 'Browser', icon: 'compass', hue: 200 },
  { name: 'Shopping', icon: 'bag-handle', hue: 60 },
  { name: 'Music', icon: 'musical-notes', hue: 320 },
];

const GAME_TYPES = ['Cards', 'Chess', 'Darts', 'Golf', 'Kart', 'Puzzle', 'Quiz', 'Tiles', 'Words'];

/** Only in the picker, where selecting them all with the other apps exceeds the limit of 50. */
export const GAME_APPS: InstalledApp[] = GAME_TYPES.flatMap((type, index) =>
  ['Classic', 'Daily', 'Duel', 'Mini', 'Party'].map((edition) => ({
    name: `${type} ${edition}`,
    icon: 'game-controller',
    hue: index * 40,
  })),
);

export const PHONE_APP: InstalledApp = { name: 'Phone', icon: 'call', hue: 145 };
export const SETTINGS_APP: InstalledApp = { name: 'System settings', icon: 'settings', hue: 250 };

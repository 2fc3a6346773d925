import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { Background, BackgroundPicture } from '@/domain/pro/background';

const PICTURE_ASSETS: Record<BackgroundPicture, number> = {
  aurora: require('../../../assets/backgrounds/aurora.webp'),
  botanical: require('../../../assets/backgrounds/botanical.webp'),
  dunes: require('../../../assets/backgrounds/dunes.webp'),
  forest: require('../../../assets/backgrounds/forest.webp'),
  marbled: require('../../../assets/backgrounds/marbled.webp'),
  nightSky: require('../../../assets/backgrounds/night-sky.webp'),
  walnut: require('../../../assets/backgrounds/walnut.webp'),
  waves: require('../../../assets/backgrounds/waves.webp'),
};

/** Fills its parent with the picture or photo of `background`. */
export function BackgroundImage({ background }: { background: Background }) {
  if (background.name === 'none') return null;
  return (
    <Image
      accessibilityLabel=""
      source={
        background.name === 'photo' ? { uri: background.uri } : PICTURE_ASSETS[background.name]
      }
      contentPosition={background.name === 'photo' ? 'center' : 'top'}
      style={StyleSheet.absoluteFill}
    />
  );
}

import { StyleSheet } from 'react-native';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LeafMark } from '@/components/ui/LeafMark';

/** The app's icon. With `icon`, that glyph replaces the leaf. */
export function AppIconTile({ icon }: { icon?: IconName }) {
  return (
    <BrandGradient style={styles.tile}>
      {icon ? <Icon name={icon} size={40} color="onAccent" /> : <LeafMark size={46} />}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  tile: { width: 80, height: 80, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { useActiveBackground } from '@/hooks/queries/proQueries';
import { radii } from '@/theme/metrics';
import { scrimOpacities } from '@/theme/proColors';

interface BackgroundPlateProps extends ViewProps {
  /** Defaults to whether Library has a shelf background. */
  isVisible?: boolean;
}

/** Keeps text legible on a shelf background. Without one it is a plain view. */
export function BackgroundPlate({ isVisible, style, children, ...props }: BackgroundPlateProps) {
  const { colors } = useAppTheme();
  const hasBackground = useActiveBackground() !== null;
  const hasPlate = isVisible ?? hasBackground;
  return (
    <View style={[style, hasPlate && styles.padded]} {...props}>
      {hasPlate && <View style={[styles.plate, { backgroundColor: colors.background }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: 12 },
  plate: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radii.small,
    opacity: scrimOpacities.plate,
  },
});

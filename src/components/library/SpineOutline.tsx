import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { Icon } from '../ui/Icon';

/** The dashed outline of a spine that is yet to be added. */
export function SpineOutline({ height }: { height: number }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.outline,
        { height, backgroundColor: colors.background, borderColor: colors.inactiveFill },
      ]}
    >
      <Icon name="add" color="mutedText" />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    width: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});

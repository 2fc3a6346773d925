import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { formatNumber } from '@/i18n/format';
import type { ColorName } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface CountTile {
  label: string;
  count: number;
  icon: IconName;
  color: ColorName;
  isSelected?: boolean;
  onSelect?(): void;
}

/** A card of counts. With `radioGroupLabel`, each count is a choice. */
export function CountTiles({
  tiles,
  radioGroupLabel,
}: {
  tiles: CountTile[];
  radioGroupLabel?: string;
}) {
  const { colors } = useAppTheme();
  return (
    <Card
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={styles.card}
    >
      {tiles.map(({ label, count, icon, color, isSelected, onSelect }) => {
        const content = (
          <>
            <Icon name={icon} color={count > 0 ? color : 'inactiveFill'} />
            <AppText variant="heading" color={count > 0 ? 'text' : 'mutedText'}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="mutedText">
              {label}
            </AppText>
          </>
        );
        return onSelect ? (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={onSelect}
            style={[styles.tile, isSelected && { backgroundColor: colors.accentTint }]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={styles.tile}>
            {content}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: 4 },
  tile: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: radii.small,
  },
});

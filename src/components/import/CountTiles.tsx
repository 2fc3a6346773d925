import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { splitIntoBatches } from '@/domain/collections';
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

function Tile({ label, count, icon, color, isSelected, onSelect }: CountTile) {
  const { colors } = useAppTheme();
  const content = (
    <>
      <Icon name={icon} color={count > 0 ? color : 'inactiveFill'} />
      <AppText variant="heading" color={count > 0 ? 'text' : 'mutedText'}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
    </>
  );
  return onSelect ? (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.tile, isSelected && { backgroundColor: colors.accentTint }]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.tile}>
      {content}
    </View>
  );
}

/** A card of counts, which wrap in pairs. With `radioGroupLabel`, each count is a choice. */
export function CountTiles({
  tiles,
  radioGroupLabel,
}: {
  tiles: CountTile[];
  radioGroupLabel?: string;
}) {
  return (
    <Card
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={styles.card}
    >
      {splitIntoBatches(tiles, 2).map((pair, index) => (
        <View key={index} style={styles.pair}>
          {pair.map((tile) => (
            <Tile key={tile.label} {...tile} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: 4 },
  pair: { flexGrow: 1, minWidth: '48%', flexDirection: 'row' },
  tile: {
    flexGrow: 1,
    minWidth: 62,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: radii.small,
  },
});

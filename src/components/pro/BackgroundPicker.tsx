import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { type Background, BACKGROUND_PICTURES } from '@/domain/pro/background';
import { playStepHaptic } from '@/hooks/haptics';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { BackgroundImage } from './BackgroundImage';

interface BackgroundPickerProps {
  selectedName: Background['name'];
  /** The reader's photo, once one has been picked or saved. */
  photo: Background | null;
  onSelect(background: Background): void;
  onPickPhoto(): void;
}

export function BackgroundPicker({
  selectedName,
  photo,
  onSelect,
  onPickPhoto,
}: BackgroundPickerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const optionWidth = useWindowDimensions().fontScale > 1.15 ? '33.3%' : '19.99%';

  function renderOption(name: Background['name'], content: ReactNode, onPress: () => void) {
    const isSelected = name === selectedName;
    return (
      <Touchable
        key={name}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          playStepHaptic();
          onPress();
        }}
        style={[styles.option, { width: optionWidth }]}
      >
        <View
          style={[styles.ring, { borderColor: isSelected ? colors.accentFill : colors.background }]}
        >
          <View aria-hidden style={[styles.tile, { backgroundColor: colors.controlBackground }]}>
            {content}
            {isSelected && (
              <View style={[styles.check, { backgroundColor: colors.accentSolid }]}>
                <Icon name="checkmark" size={14} color="onAccent" />
              </View>
            )}
          </View>
        </View>
        <AppText
          variant="captionStrong"
          color={isSelected ? 'accentText' : 'mutedText'}
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          {t(`pro.background.names.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('pro.background.title')} style={styles.grid}>
      {renderOption('none', <Icon name="ban-outline" size={24} color="mutedText" />, () =>
        onSelect({ name: 'none' }),
      )}
      {photo
        ? renderOption('photo', <BackgroundImage background={photo} />, () => onSelect(photo))
        : renderOption(
            'photo',
            <Icon name="images-outline" size={24} color="accentText" />,
            onPickPhoto,
          )}
      {BACKGROUND_PICTURES.map((name) =>
        renderOption(name, <BackgroundImage background={{ name }} />, () => onSelect({ name })),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, marginHorizontal: -4 },
  option: { gap: 2 },
  ring: { padding: 2, borderRadius: radii.medium, borderWidth: 2 },
  tile: {
    aspectRatio: 0.72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  check: { position: 'absolute', right: 4, bottom: 4, padding: 3, borderRadius: radii.full },
});

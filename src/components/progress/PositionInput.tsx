import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import type { usePositionDraft } from '@/hooks/usePositionDraft';
import { formatMinutes, formatNumber } from '@/i18n/format';
import { formatAmount } from '@/i18n/positionLabels';
import { radii } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';
import { AppText } from '../ui/AppText';
import { LinearProgress } from '../ui/LinearProgress';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextButton } from '../ui/TextButton';
import { TextEntry } from '../ui/TextEntry';
import { BookLengthSheet } from './BookLengthSheet';

interface NumberBoxProps {
  label: string;
  value: string;
  suffix: string | null;
  fontSize: number;
  isInvalid: boolean;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
}

function NumberBox({ label, suffix, fontSize, isInvalid, ...inputProps }: NumberBoxProps) {
  const { colors } = useAppTheme();
  return (
    <>
      <TextEntry
        aria-label={label}
        inputMode="numeric"
        maxLength={6}
        allowFontScaling={false}
        selectTextOnFocus
        style={[
          styles.box,
          { fontSize, width: fontSize * 0.62 * (Math.max(inputProps.value.length, 2) + 1) },
          isInvalid
            ? { color: colors.errorText, backgroundColor: colors.errorTint }
            : { color: colors.accentText, backgroundColor: colors.accentTint },
        ]}
        {...inputProps}
      />
      {suffix !== null && (
        <AppText variant="section" color="mutedText" maxFontSizeMultiplier={1}>
          {suffix}
        </AppText>
      )}
    </>
  );
}

interface PositionInputProps {
  field: ReturnType<typeof usePositionDraft>;
  /** Called by the keyboard's return key in the last box. */
  onSubmit?(): void;
}

/** Enters a page, a percentage or an audio position. */
export function PositionInput({ field, onSubmit }: PositionInputProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { read, range, draft, nearestPosition, errorMessage } = field;
  const isAudio = draft.unit === 'time';
  const boxProps = { fontSize: isAudio ? 28 : 38, isInvalid: errorMessage !== null };
  const suffixes = {
    page: read.length === null ? null : t('progress.ofLength', { length: read.length }),
    percent: t('progress.percentSymbol'),
    time: t('progress.minuteSymbol'),
  };
  return (
    <>
      {!isAudio && read.length !== null && (
        <SegmentedControl
          label={t('progress.unit')}
          options={['page', 'percent']}
          value={draft.unit}
          getOptionLabel={(unit) => t(`progress.units.${unit}`)}
          onChange={field.changeUnit}
        />
      )}
      <View style={styles.stepper}>
        <RoundButton
          icon="remove"
          label={t('progress.decrease')}
          onPress={() => field.stepPosition(-1)}
        />
        <View style={styles.boxes}>
          {isAudio && (
            <NumberBox
              {...boxProps}
              label={t('common.hoursField')}
              value={draft.hoursText}
              suffix={t('progress.hourSymbol')}
              onChangeText={(hoursText) => field.changeText({ hoursText })}
            />
          )}
          <NumberBox
            {...boxProps}
            label={t(`progress.fields.${draft.unit}`)}
            value={draft.text}
            suffix={suffixes[draft.unit]}
            onChangeText={(text) => field.changeText({ text })}
            onSubmitEditing={onSubmit}
          />
        </View>
        <RoundButton
          icon="add"
          label={t('progress.increase')}
          onPress={() => field.stepPosition(1)}
        />
      </View>
      {errorMessage ? (
        <Notice isError message={errorMessage}>
          {field.isPastLength && read.status === 'active' && (
            <TextButton
              label={t(isAudio ? 'progress.correctAudioLength' : 'progress.correctPageCount')}
              onPress={() => openSheet(<BookLengthSheet bookId={read.bookId} />)}
            />
          )}
        </Notice>
      ) : (
        <View style={styles.summary}>
          {read.length !== null && <LinearProgress fraction={nearestPosition / read.length} />}
          <View style={styles.amounts}>
            <AppText variant="caption" color="mutedText">
              {nearestPosition === range.min
                ? t('progress.nothingGained')
                : t('progress.gained', { amount: formatAmount(read, nearestPosition - range.min) })}
            </AppText>
            {read.length !== null && (
              <AppText variant="caption" color="mutedText">
                {t('progress.remaining', {
                  amount: (isAudio ? formatMinutes : formatNumber)(read.length - nearestPosition),
                })}
              </AppText>
            )}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    width: '100%',
    maxWidth: 326,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 4,
  },
  boxes: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: 6,
  },
  box: {
    flexShrink: 1,
    height: 60,
    padding: 0,
    borderRadius: radii.medium,
    fontFamily: fontFamilies.extraBold,
    textAlign: 'center',
  },
  summary: { gap: 8, marginBottom: 6 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

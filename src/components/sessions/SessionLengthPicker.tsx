import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/services';
import { useAppTheme } from '@/contexts/theme';
import { MAX_SESSION_MINUTES } from '@/domain/sessions/session';
import { PRESET_MINUTES, stepSessionMinutes } from '@/domain/sessions/sessionLength';
import { playStepHaptic } from '@/hooks/haptics';
import { formatNumber } from '@/i18n/format';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';

interface SessionLengthPickerProps {
  minutes: number;
  /** The formatted time at which a session of `minutes` would end. */
  endTime: string;
  onChange(minutes: number): void;
}

export function SessionLengthPicker({ minutes, endTime, onChange }: SessionLengthPickerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isTallScreen = useSafeAreaFrame().height > 740;
  const { minSessionMinutes } = useServices().device.configuration;

  function selectMinutes(count: number) {
    playStepHaptic();
    onChange(count);
  }

  function stepMinutes(direction: 1 | -1) {
    const count = stepSessionMinutes(minutes, direction, minSessionMinutes);
    AccessibilityInfo.announceForAccessibility(t('sessions.setup.minuteCount', { count }));
    selectMinutes(count);
  }

  return (
    <View style={[styles.picker, { paddingVertical: isTallScreen ? 24 : 0 }]}>
      <View style={styles.stepper}>
        <RoundButton
          icon="remove"
          label={t('sessions.setup.shorter')}
          disabled={minutes <= minSessionMinutes}
          onPress={() => stepMinutes(-1)}
        />
        <View accessible style={styles.value}>
          <AppText variant="countdown" isCentered>
            {formatNumber(minutes)}
          </AppText>
          <AppText color="mutedText" isCentered>
            {t('sessions.setup.endsAt', { count: minutes, time: endTime })}
          </AppText>
        </View>
        <RoundButton
          icon="add"
          label={t('sessions.setup.longer')}
          disabled={minutes >= MAX_SESSION_MINUTES}
          onPress={() => stepMinutes(1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('sessions.setup.presets')} style={styles.presets}>
        {PRESET_MINUTES.map((count) => {
          const isSelected = count === minutes;
          return (
            <Touchable
              key={count}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('sessions.setup.minuteCount', { count })}
              onPress={() => selectMinutes(count)}
              style={styles.presetTarget}
            >
              <View
                style={[
                  styles.preset,
                  { backgroundColor: isSelected ? colors.accentSolid : colors.controlBackground },
                ]}
              >
                <AppText
                  variant="strong"
                  color={isSelected ? 'onAccent' : 'text'}
                  isCentered
                  maxFontSizeMultiplier={1.5}
                >
                  {formatNumber(count)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 18 },
  stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: '5%' },
  value: { flex: 1 },
  presets: { flexDirection: 'row', marginHorizontal: -3 },
  presetTarget: { flex: 1, paddingHorizontal: 3 },
  preset: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.full },
});

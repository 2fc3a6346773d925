import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PushButton } from '@/components/ui/PushButton';
import { useServices } from '@/contexts/services';
import type { Session } from '@/domain/sessions/session';
import { getExtensionMinutes } from '@/domain/sessions/sessionTransitions';
import { playStepHaptic } from '@/hooks/haptics';
import { useAction } from '@/hooks/useAction';
import { useEndSessionPrompt } from './EndSessionSheet';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export function SessionControls({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const confirmEnd = useEndSessionPrompt();
  // These buttons appear where the start button or the session bar was just tapped.
  const isGuarded = useDoubleTapGuard();
  const changeSession = useAction((operation: () => Promise<void>) => {
    playStepHaptic();
    return operation();
  });
  const endSession = useAction(async () => {
    if (!session.blocking || (await confirmEnd())) await sessions.endSession();
  });
  const isPaused = session.state === 'paused';
  const count = getExtensionMinutes(session);
  const buttonProps = {
    variant: 'secondary',
    disabled: session.state === 'ended',
    style: styles.button,
  } as const;
  return (
    <View style={[styles.controls, isGuarded && styles.guarded]}>
      <PushButton
        {...buttonProps}
        label={t(isPaused ? 'sessions.active.resume' : 'sessions.active.pause')}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'primary' : 'secondary'}
        onPress={() => changeSession.run(isPaused ? sessions.resumeSession : sessions.pauseSession)}
      />
      {!isPaused && count > 0 && (
        <PushButton
          {...buttonProps}
          label={t('sessions.active.extension', { count })}
          aria-label={t('sessions.active.extend', { count })}
          onPress={() => changeSession.run(sessions.extendSession)}
        />
      )}
      <PushButton
        {...buttonProps}
        label={t('sessions.active.end')}
        icon="stop"
        onPress={endSession.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  guarded: { pointerEvents: 'box-only' },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});

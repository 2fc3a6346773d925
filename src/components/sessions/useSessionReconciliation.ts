import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '@/contexts/services';
import type { Session } from '@/domain/sessions/session';
import { CLOCK_TOLERANCE_MS, getTimeReadMs, getUnlockAtMs } from '@/domain/sessions/sessionTiming';
import { playSuccessHaptic } from '@/hooks/haptics';
import { showErrorToast } from '@/hooks/toasts';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import { subscribeToClock } from './useClockValue';

/** Reconciles at launch, on return to the foreground, at the deadline and when the clock goes back. */
export function useSessionReconciliation(activeSession: Session | null): void {
  const { device, sessions } = useServices();
  const isForegroundRef = useRef(true);
  const previousTimeRef = useRef<number | null>(null);

  function checkClock({ isForced }: { isForced: boolean }): void {
    const nowMs = device.clock.now();
    const previousMs = previousTimeRef.current ?? -Infinity;
    previousTimeRef.current = nowMs;
    if (activeSession && nowMs < previousMs - CLOCK_TOLERANCE_MS) {
      const readMs = getTimeReadMs(activeSession, previousMs);
      sessions.restoreTimeRead(activeSession.id, readMs).catch(showErrorToast);
      return;
    }
    const unlockAtMs = activeSession ? getUnlockAtMs(activeSession) : Infinity;
    const hasReachedDeadline = previousMs < unlockAtMs && nowMs >= unlockAtMs;
    if (hasReachedDeadline && !isForced) playSuccessHaptic();
    if (hasReachedDeadline || isForced) sessions.reconcileSession().catch(showErrorToast);
  }

  useLifecycleEvent((state) => {
    isForegroundRef.current = state === 'foreground';
    if (isForegroundRef.current) checkClock({ isForced: true });
  });

  const handleTick = useEffectEvent(() => {
    if (isForegroundRef.current) checkClock({ isForced: false });
  });
  useEffect(() => {
    previousTimeRef.current = null;
    return activeSession ? subscribeToClock(() => handleTick()) : undefined;
  }, [activeSession]);
}

import { useEffect, useRef } from 'react';
import { useServices } from '@/contexts/services';
import type { Session } from '@/domain/sessions/session';
import { CLOCK_TOLERANCE_MS, getUnlockAtMs } from '@/domain/sessions/sessionTiming';
import { playSuccessHaptic } from '@/hooks/haptics';
import { showErrorToast } from '@/hooks/toasts';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import { subscribeToClock } from './useClockValue';

/** Reconciles at launch, on return to the foreground, at the deadline and when the clock goes back. */
export function useSessionReconciliation(activeSession: Session | null): void {
  const { device, sessions } = useServices();
  const isForegroundRef = useRef(true);

  useLifecycleEvent((state) => {
    isForegroundRef.current = state === 'foreground';
    if (isForegroundRef.current) sessions.reconcileSession().catch(showErrorToast);
  });

  useEffect(() => {
    if (!activeSession) return;
    const unlockAtMs = getUnlockAtMs(activeSession);
    let previousMs = -Infinity;
    return subscribeToClock(() => {
      if (!isForegroundRef.current) return;
      const nowMs = device.clock.now();
      const hasReachedDeadline = previousMs < unlockAtMs && nowMs >= unlockAtMs;
      const isClockSetBack = nowMs < previousMs - CLOCK_TOLERANCE_MS;
      previousMs = nowMs;
      if (hasReachedDeadline && nowMs - unlockAtMs < CLOCK_TOLERANCE_MS) playSuccessHaptic();
      if (hasReachedDeadline || isClockSetBack) sessions.reconcileSession().catch(showErrorToast);
    });
  }, [activeSession, device, sessions]);
}

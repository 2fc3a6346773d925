import { useEffect } from 'react';
import { useServices } from '@/contexts/services';
import { useEntitlementQuery } from './queries/proQueries';
import { useForegroundEvent } from './useLifecycleEvent';

const RETRY_INTERVAL_MS = 60_000;

/** Refreshes the entitlement at launch, on foreground, on reconnection and while it is in doubt. */
export function useSubscriptionSync(): void {
  const { pro, device } = useServices();
  const { data: entitlement } = useEntitlementQuery();

  useEffect(() => pro.observePurchases(), [pro]);
  useForegroundEvent(() => void pro.refreshEntitlement());
  useEffect(
    () =>
      device.network.subscribe(({ isConnected }) => {
        if (isConnected) void pro.refreshEntitlement();
      }),
    [device, pro],
  );
  useEffect(() => {
    if (!entitlement?.isPro && !entitlement?.hasUnconfirmedPurchase) return;
    const timer = setInterval(() => {
      const hasExpired = (entitlement.expiresAt ?? Infinity) <= device.clock.now();
      if (hasExpired || entitlement.hasUnconfirmedPurchase) void pro.refreshEntitlement();
    }, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device, entitlement, pro]);
}

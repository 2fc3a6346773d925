import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactNode, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentSessionQuery } from '@/hooks/queries/sessionQueries';
import { SessionBar } from './SessionBar';
import { usePendingLogSheet } from './usePendingLogSheet';
import { useSessionReconciliation } from './useSessionReconciliation';
import { useStatusRefresh } from './useStatusRefresh';

function useIsSessionRoute(): boolean {
  const container = use(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribe = container?.addListener('state', listener);
      return () => unsubscribe?.();
    },
    [container],
  );
  return useSyncExternalStore(subscribe, () => {
    const routeName = container?.getCurrentRoute()?.name;
    return routeName === 'ActiveSession' || routeName === 'SessionSetup';
  });
}

/** Runs the session around the navigator, which it shortens to make room for the session bar. */
export function SessionFrame({ children }: { children: ReactNode }) {
  const current = useCurrentSessionQuery().data;
  const active = current?.session.state === 'ended' ? null : current;
  useSessionReconciliation(active?.session ?? null);
  usePendingLogSheet(current?.session.isLogPending ? current.session.id : null);
  useStatusRefresh();

  const isBarVisible = !useIsSessionRoute() && Boolean(active);
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isBarVisible ? { ...insets, bottom: 0 } : insets),
    [insets, isBarVisible],
  );
  return (
    <>
      <View style={styles.content}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {isBarVisible && active && <SessionBar session={active.session} book={active.book} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import type { Background } from '@/domain/pro/background';
import { cacheKeys } from './cacheKeys';
import { useLocalQuery } from './useLocalQuery';

export function useEntitlementQuery() {
  return useLocalQuery(['pro', 'entitlement'], ({ pro }) => pro.getEntitlement());
}

/** The check behind every paid feature. It is false until the first read at launch completes. */
export function useIsPro(): boolean {
  return useEntitlementQuery().data?.isPro ?? false;
}

/** Prices and trial eligibility belong to the store account, so they are never cached. */
export function useOfferQuery() {
  const { pro } = useServices();
  return useQuery({
    queryKey: cacheKeys.external('pro', 'offer'),
    queryFn: pro.loadOffer,
    gcTime: 0,
  });
}

export function useChosenBackgroundQuery() {
  return useLocalQuery(['pro', 'background'], ({ pro }) => pro.getChosenBackground());
}

/** Returns what Library draws: the chosen picture or photo while the reader has Pro, else null. */
export function useActiveBackground(): Background | null {
  const isPro = useIsPro();
  const { data: background } = useChosenBackgroundQuery();
  return isPro && background && background.name !== 'none' ? background : null;
}

export function usePreviewBooksQuery() {
  return useLocalQuery(['pro', 'previewBooks'], ({ pro }) => pro.listPreviewBooks());
}

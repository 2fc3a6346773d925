import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useOpenSheet } from '@/contexts/sheets';
import type { MarkedQuote, MarkingAction } from '@/domain/quoteScan/marking';
import { FREE_DAILY_QUOTE_LIMIT } from '@/domain/quoteScan/scanUsage';
import { playSuccessHaptic } from '@/hooks/haptics';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import type { Photo } from '@/platform/photos';
import { useConfirmation } from '../ui/ConfirmationSheet';
import { useScreenDiscardGuard } from '../ui/discardGuards';
import { ChooseQuotesSheet } from './ChooseQuotesSheet';

interface SaveQuotesOptions {
  bookId: string;
  photo: Photo;
  quotes: MarkedQuote[];
  dispatch(action: MarkingAction): void;
}

/** Saves as many of `quotes` as today's limit allows, and leaves the screen once none is unsaved. */
export function useSaveQuotes({ bookId, photo, quotes, dispatch }: SaveQuotesOptions) {
  const { t } = useTranslation();
  const { quoteScan } = useServices();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const confirm = useConfirmation();
  const allowLeaving = useScreenDiscardGuard(quotes.length > 0);

  async function saveQuotes(chosenQuotes: MarkedQuote[]) {
    await quoteScan.saveQuotes(bookId, photo, chosenQuotes);
    playSuccessHaptic();
    showToast(t('quoteScan.saved', { count: chosenQuotes.length }));
    dispatch({ type: 'removeSavedQuotes', ids: chosenQuotes.map(({ id }) => id) });
    if (chosenQuotes.length < quotes.length || !navigation.isFocused()) return;
    allowLeaving();
    navigation.goBack();
  }

  async function offerSubscription() {
    const isAccepted = await confirm({
      title: t('quoteScan.limit.title'),
      message: t('quoteScan.limit.message', { limit: FREE_DAILY_QUOTE_LIMIT }),
      confirmLabel: t('quoteScan.limit.upgrade'),
      cancelLabel: t('quoteScan.limit.dismiss'),
    });
    if (isAccepted) navigation.navigate('Paywall');
  }

  const saveChosen = useAction(saveQuotes);
  const saveAll = useAction(async () => {
    const remainingCount = await quoteScan.getRemainingCount();
    if (quotes.length <= remainingCount) return saveQuotes(quotes);
    if (remainingCount === 0) return void offerSubscription();
    openSheet(
      <ChooseQuotesSheet quotes={quotes} maxCount={remainingCount} onConfirm={saveChosen.run} />,
    );
  });
  return { run: saveAll.run, isPending: saveAll.isPending || saveChosen.isPending };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentSheet } from '@/contexts/sheets';
import type { MarkedQuote } from '@/domain/quoteScan/marking';
import { CheckboxIcon } from '../notes/CheckboxIcon';
import { PushButton } from '../ui/PushButton';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

interface ChooseQuotesSheetProps {
  quotes: MarkedQuote[];
  maxCount: number;
  onConfirm(chosenQuotes: MarkedQuote[]): void;
}

/** Selects up to `maxCount` of `quotes`. One more selection replaces the oldest. */
export function ChooseQuotesSheet({ quotes, maxCount, onConfirm }: ChooseQuotesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeSheet } = useCurrentSheet();
  const [chosenQuotes, setChosenQuotes] = useState(quotes.slice(0, maxCount));

  const toggleQuote = (quote: MarkedQuote) =>
    setChosenQuotes((current) =>
      current.includes(quote)
        ? current.filter((other) => other !== quote)
        : [...current, quote].slice(-maxCount),
    );

  return (
    <Sheet
      title={t('quoteScan.limit.choiceTitle', { count: maxCount })}
      subtitle={t('quoteScan.limit.choiceMessage')}
    >
      <RowGroup>
        {quotes.map((quote) => {
          const isChosen = chosenQuotes.includes(quote);
          return (
            <Row
              key={quote.id}
              role="checkbox"
              aria-checked={isChosen}
              label={quote.text}
              onPress={() => toggleQuote(quote)}
              accessory={<CheckboxIcon isChecked={isChosen} />}
            />
          );
        })}
      </RowGroup>
      <View style={styles.buttons}>
        <PushButton
          label={t('quoteScan.save', { count: chosenQuotes.length })}
          disabled={chosenQuotes.length === 0}
          onPress={() => {
            closeSheet();
            onConfirm(quotes.filter((quote) => chosenQuotes.includes(quote)));
          }}
        />
        <PushButton
          variant="secondary"
          icon="sparkles"
          label={t('quoteScan.limit.upgrade')}
          onPress={() => {
            closeSheet();
            navigation.navigate('Paywall');
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
});

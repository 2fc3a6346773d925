import { parseIsbn } from '@hushleaf/contract/isbn';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CatalogSearch } from '@/components/addBook/CatalogSearch';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { listKeyboardProps } from '@/components/ui/listKeyboardProps';
import { PushButton } from '@/components/ui/PushButton';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDebouncedText } from '@/hooks/useDebouncedText';
import type { ScreenProps } from '@/navigation/routes';
import { GUTTER } from '@/theme/metrics';

const SEARCH_DELAY_MS = 300;

export function AddBookScreen({ navigation, route }: ScreenProps<'AddBook'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState(route.params?.query ?? '');
  const searchText = useDebouncedText(text, SEARCH_DELAY_MS);
  const scrollRef = useRef<ScrollView>(null);

  function changeText(newText: string) {
    setText(newText);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function openPrefilledForm() {
    const isbn13 = parseIsbn(text);
    navigation.navigate('ManualEntry', isbn13 ? { isbn13 } : { title: text });
  }

  return (
    <Screen title={t('library.addBook')} exit="close" isScrollable={false}>
      <View style={styles.search}>
        <SearchInput
          label={t('library.add.searchLabel')}
          value={text}
          autoFocus
          onChangeText={changeText}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        {...listKeyboardProps}
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
      >
        <ButtonRow>
          <PushButton
            variant="secondary"
            icon="barcode-outline"
            label={t('library.add.scanBarcode')}
            onPress={() => navigation.navigate('ScanBarcode')}
          />
          <PushButton
            variant="secondary"
            icon="create-outline"
            label={t('library.add.addManually')}
            onPress={() => navigation.navigate('ManualEntry', {})}
          />
        </ButtonRow>
        <CatalogSearch text={searchText} onEnterDetails={openPrefilledForm} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 10 },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER },
});

import { MAX_QUERY_LENGTH } from '@hushleaf/contract/books';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { radii } from '@/theme/metrics';
import { ClearButton } from './ClearButton';
import { Icon } from './Icon';
import { TextEntry } from './TextEntry';

interface SearchInputProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export function SearchInput({ label, ...props }: SearchInputProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.controlBackground }]}>
      <Icon name="search" size={18} color="mutedText" />
      <TextEntry
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <ClearButton label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, borderRadius: radii.medium },
  input: { flex: 1, minHeight: 50, paddingHorizontal: 8 },
});

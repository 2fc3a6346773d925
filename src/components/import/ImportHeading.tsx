import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SpineStrip, type StripBook } from './SpineStrip';

interface ImportHeadingProps {
  books: StripBook[];
  title: string;
  subtitle: string;
  subtitleLineCount?: number;
  isDone?: boolean;
}

export function ImportHeading({
  books,
  title,
  subtitle,
  subtitleLineCount,
  isDone,
}: ImportHeadingProps) {
  return (
    <View style={styles.heading}>
      <SpineStrip books={books} />
      <View style={styles.titleRow}>
        {isDone && <Icon name="checkmark-circle" size={26} color="successText" />}
        <AppText
          role="heading"
          aria-live="polite"
          variant="heading"
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText color="mutedText" isCentered numberOfLines={subtitleLineCount}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingVertical: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  title: { flexShrink: 1 },
});

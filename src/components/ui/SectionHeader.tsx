import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  count?: number;
  /** A control at the end of the line, usually a `TextButton`. */
  children?: ReactNode;
}

export function SectionHeader({ title, count, children }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {count !== undefined && <AppText color="mutedText">{formatNumber(count)}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
  },
  titles: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  title: { flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import type { RecordCounts } from '@/domain/backup/librarySnapshot';
import { formatNumber } from '@/i18n/format';

const SECTIONS = ['books', 'reads', 'sessions', 'notes', 'quotes', 'voiceNotes'] as const;
/** Keeps three columns side by side on the narrowest phones. */
const MAX_FONT_SCALE = 1.4;

interface RestoreComparisonProps {
  phoneCounts: RecordCounts;
  backupCounts: RecordCounts;
}

/** What a backup holds, beside what it would replace. */
export function RestoreComparison({ phoneCounts, backupCounts }: RestoreComparisonProps) {
  const { t } = useTranslation();
  const cellProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, style: styles.count };
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <AppText variant="captionStrong" color="mutedText" {...cellProps}>
          {t('backup.restore.phoneColumn')}
        </AppText>
        <AppText variant="captionStrong" color="accentText" {...cellProps}>
          {t('backup.restore.backupColumn')}
        </AppText>
      </View>
      {SECTIONS.map((section) => {
        const name = t(`backup.restore.sections.${section}`);
        const phoneCount = phoneCounts[section];
        const backupCount = backupCounts[section];
        return (
          <View
            key={section}
            accessible
            role="group"
            aria-label={t('backup.restore.comparisonRow', { name, phoneCount, backupCount })}
            style={styles.row}
          >
            <AppText variant="label" {...cellProps} style={styles.name}>
              {name}
            </AppText>
            <AppText color="mutedText" {...cellProps}>
              {formatNumber(phoneCount)}
            </AppText>
            <AppText variant="strong" color="accentText" {...cellProps}>
              {formatNumber(backupCount)}
            </AppText>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4 },
  name: { flex: 1.2 },
  count: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

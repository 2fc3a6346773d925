import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useCurrentSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import type { SelectedNote } from '@/domain/ask/selectedNotes';
import { joinDetails } from '@/i18n/format';
import { CheckboxIcon } from '../notes/CheckboxIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { useUsageText } from './useUsageText';

/** The list scrolls beyond this fraction of the screen's height, so the buttons stay in view. */
const MAX_LIST_HEIGHT_RATIO = 0.4;

interface ConsentSheetProps {
  notes: SelectedNote[];
  onConfirm(approvedNotes: SelectedNote[]): void;
}

/** Shows, untruncated, every title and text that a cloud request would hold. */
export function ConsentSheet({ notes, onConfirm }: ConsentSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { closeSheet } = useCurrentSheet();
  const maxListHeight = useSafeAreaFrame().height * MAX_LIST_HEIGHT_RATIO;
  const usageText = useUsageText();
  const [approvedNotes, setApprovedNotes] = useState(notes);
  const [contentHeight, setContentHeight] = useState(0);

  const toggleNote = (toggled: SelectedNote) =>
    setApprovedNotes((current) =>
      notes.filter((note) => current.includes(note) !== (note === toggled)),
    );

  return (
    <Sheet
      title={t('ask.consent.title', { count: approvedNotes.length })}
      subtitle={t('ask.consent.message')}
    >
      <Card style={styles.card}>
        <ScrollView
          nestedScrollEnabled
          persistentScrollbar
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          style={{ maxHeight: maxListHeight }}
        >
          {notes.map((note, index) => {
            const isApproved = approvedNotes.includes(note);
            return (
              <Touchable
                key={note.id}
                role="checkbox"
                aria-checked={isApproved}
                onPress={() => toggleNote(note)}
                style={[styles.row, index > 0 && { borderTopWidth: 1, borderColor: colors.border }]}
              >
                <CheckboxIcon isChecked={isApproved} />
                <View style={styles.texts}>
                  <AppText variant="label">
                    {joinDetails(note.bookTitle, t(`ask.sourceKinds.${note.kind}`))}
                  </AppText>
                  <AppText variant="caption" color="mutedText">
                    {note.text}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </ScrollView>
        {contentHeight > maxListHeight && (
          <View style={[styles.scrollHint, { backgroundColor: colors.accentTint }]}>
            <Icon name="swap-vertical" size={14} color="accentText" />
            <AppText variant="captionStrong" color="accentText" style={styles.hintText}>
              {t('ask.consent.scrollHint', { count: notes.length })}
            </AppText>
          </View>
        )}
      </Card>
      <AppText variant="caption" color="mutedText" isCentered>
        {usageText?.remaining}
      </AppText>
      <View style={styles.buttons}>
        <PushButton
          label={t('ask.consent.confirm')}
          disabled={approvedNotes.length === 0}
          onPress={() => {
            onConfirm(approvedNotes);
            closeSheet();
          }}
        />
        <PushButton label={t('common.cancel')} variant="secondary" onPress={closeSheet} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 12, marginHorizontal: 14, paddingVertical: 10 },
  texts: { flex: 1 },
  scrollHint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
  },
  hintText: { flexShrink: 1 },
  buttons: { gap: 8 },
});

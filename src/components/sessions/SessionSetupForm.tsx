import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '@/components/books/BookCover';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PushButton } from '@/components/ui/PushButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Book } from '@/domain/books/book';
import { MINUTE_MS } from '@/domain/localDate';
import { formatTime } from '@/i18n/format';
import type { SessionPreferences } from '@/services/sessions/sessionService';
import { OpenAuthorizationButton } from './OpenAuthorizationButton';
import { SessionLengthPicker } from './SessionLengthPicker';
import { StartPositionText } from './StartPositionText';
import { useClockValue } from './useClockValue';
import { useSessionSetup } from './useSessionSetup';

export function SessionSetupForm({
  book,
  preferences,
}: {
  book: Book;
  preferences: SessionPreferences;
}) {
  const { t } = useTranslation();
  const setup = useSessionSetup(book.id, preferences);
  const epochMinute = useClockValue((nowMs) => Math.floor(nowMs / MINUTE_MS));
  const endTime = formatTime((epochMinute + setup.plannedMinutes) * MINUTE_MS);
  const count = preferences.selectedAppCount;
  const canBlock = setup.isBlocking && !setup.isDenied;
  return (
    <Screen
      title={t('sessions.setup.title')}
      exit="close"
      footer={
        <PushButton
          label={t(book.format === 'audio' ? 'sessions.setup.startAudio' : 'sessions.setup.start')}
          icon="play"
          isBusy={setup.startSession.isPending}
          onPress={setup.startSession.run}
        />
      }
    >
      <Card style={styles.book}>
        <BookCover book={book} width={44} />
        <View style={styles.texts}>
          <AppText variant="section" numberOfLines={2} maxFontSizeMultiplier={1.6}>
            {book.title}
          </AppText>
          <StartPositionText bookId={book.id} color="mutedText" />
        </View>
      </Card>
      <SessionLengthPicker
        minutes={setup.plannedMinutes}
        endTime={endTime}
        onChange={setup.setPlannedMinutes}
      />
      <RowGroup>
        <SwitchRow
          icon="shield-checkmark-outline"
          label={t('sessions.setup.blockApps')}
          description={t('sessions.setup.blockAppsDescription')}
          isOn={setup.isBlocking}
          onChange={setup.toggleBlocking}
        />
        {canBlock && (
          <Row
            icon="apps-outline"
            label={t('sessions.setup.selectedApps', { count })}
            actionLabel={t(count > 0 ? 'sessions.setup.change' : 'sessions.setup.choose')}
            onPress={setup.selectApps.run}
          />
        )}
      </RowGroup>
      {canBlock && count > 0 && (
        <View style={styles.hint}>
          <Icon name="lock-open-outline" size={18} color="mutedText" />
          <AppText variant="caption" color="mutedText" style={styles.texts}>
            {t('sessions.setup.unlockHint', { time: endTime })}
          </AppText>
        </View>
      )}
      {setup.isBlocking && setup.isDenied && (
        <Notice title={t('sessions.setup.deniedTitle')} message={t('sessions.setup.deniedMessage')}>
          <OpenAuthorizationButton />
        </Notice>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  book: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  texts: { flex: 1 },
  hint: { flexDirection: 'row', gap: 8, paddingHorizontal: 6 },
});

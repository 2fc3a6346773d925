import { useFocusEffect } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NewNoteSheet } from '@/components/notes/NewNoteSheet';
import { SessionControls } from '@/components/sessions/SessionControls';
import { SessionOverview } from '@/components/sessions/SessionOverview';
import { QueryView } from '@/components/ui/QueryView';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useOpenSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import { useCurrentSessionQuery } from '@/hooks/queries/sessionQueries';
import type { ScreenProps } from '@/navigation/routes';

const TITLE_REVEAL_OFFSET = 140;

export function ActiveSessionScreen({ navigation }: ScreenProps<'ActiveSession'>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const openSheet = useOpenSheet();
  const query = useCurrentSessionQuery();
  const current = query.data;

  useFocusEffect(
    useCallback(() => {
      if (current !== null) return;
      if (navigation.canGoBack()) navigation.goBack();
      else navigation.replace('Tabs');
    }, [current, navigation]),
  );

  if (!current) {
    return (
      <Screen exit="minimize">
        <QueryView query={query} />
      </Screen>
    );
  }
  const { book, session } = current;
  return (
    <Screen
      exit="minimize"
      title={book.title}
      titleRevealOffset={TITLE_REVEAL_OFFSET}
      background={
        <LinearGradient colors={[book.spineColor, colors.background]} style={styles.gradient} />
      }
      actions={
        <RoundButton
          icon="create-outline"
          label={t('sessions.active.addNote')}
          onPress={() => openSheet(<NewNoteSheet bookId={book.id} />)}
        />
      }
      footer={<SessionControls session={session} />}
    >
      <SessionOverview {...current} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%', opacity: 0.6 },
});

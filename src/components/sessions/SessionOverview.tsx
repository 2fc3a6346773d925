import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BookCover } from '@/components/books/BookCover';
import { AppText } from '@/components/ui/AppText';
import { clamp } from '@/domain/numbers';
import type { CurrentSession } from '@/services/sessions/sessionService';
import { BlockingFailureNotice } from './BlockingFailureNotice';
import { BlockingStatus } from './BlockingStatus';
import { SessionTimer } from './SessionTimer';
import { StartPositionText } from './StartPositionText';

/** Approximate heights of the parts that do not scale. The cover and the ring share the rest. */
const FIXED_CONTENT_HEIGHT = 340;
const NOTICE_HEIGHT = 110;

export function SessionOverview({ session, book, blockingFailure }: CurrentSession) {
  const frame = useSafeAreaFrame();
  const isActive = session.state !== 'ended';
  const failure = session.blocking ? null : blockingFailure;
  const freeHeight = frame.height - FIXED_CONTENT_HEIGHT - (failure ? NOTICE_HEIGHT : 0);
  return (
    <View style={styles.overview}>
      <View style={styles.book}>
        <BookCover book={book} width={Math.round(clamp(freeHeight * 0.17, 44, 100))} />
        <AppText role="heading" variant="heading" isCentered numberOfLines={2} style={styles.title}>
          {book.title}
        </AppText>
        <StartPositionText bookId={book.id} isCentered />
      </View>
      <SessionTimer
        session={session}
        size={Math.round(clamp(freeHeight * 0.57, 190, frame.width * 0.74))}
      />
      <View style={styles.status}>
        {isActive && <BlockingStatus session={session} />}
        {isActive && failure && <BlockingFailureNotice failure={failure} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: 14 },
  book: { alignSelf: 'stretch', alignItems: 'center' },
  title: { maxWidth: '100%', marginTop: 12 },
  status: { alignSelf: 'stretch', minHeight: 81, gap: 12 },
});

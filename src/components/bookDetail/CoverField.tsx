import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useServices } from '@/contexts/services';
import { useCurrentSheet, useOpenSheet } from '@/contexts/sheets';
import type { Book } from '@/domain/books/book';
import { useAction } from '@/hooks/useAction';
import { useTemporaryFile } from '@/hooks/useTemporaryFile';
import { BookCover } from '../books/BookCover';
import { CameraCapture } from '../camera/CameraCapture';
import { Chip } from '../ui/Chip';
import { type MenuItem, MenuSheet } from '../ui/MenuSheet';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

const COVER_WIDTH = 104;

function CoverCameraSheet({ onCapture }: { onCapture(uri: string): void }) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { height } = useSafeAreaFrame();
  return (
    <Sheet title={t('reads.cover.cameraTitle')}>
      <View style={{ minHeight: height * 0.66 }}>
        <CameraCapture
          onCapture={({ uri }) => {
            onCapture(uri);
            closeSheet();
          }}
        />
      </View>
    </Sheet>
  );
}

interface CoverFieldProps {
  book: Book;
  /** The chosen image; null when the cover was removed, and undefined while it is unchanged. */
  coverUri: string | null | undefined;
  onChange(coverUri: string | null): void;
}

export function CoverField({ book, coverUri, onChange }: CoverFieldProps) {
  const { t } = useTranslation();
  const { photos } = useServices().device;
  const openSheet = useOpenSheet();
  useTemporaryFile(coverUri);
  const picker = useAction(async () => {
    const photo = await photos.pickPhoto();
    if (photo) onChange(photo.uri);
  });

  const items: MenuItem[] = [
    {
      icon: 'camera-outline',
      label: t('reads.cover.takePhoto'),
      onPress: () => openSheet(<CoverCameraSheet onCapture={onChange} />),
    },
    { icon: 'images-outline', label: t('reads.cover.chooseImage'), onPress: picker.run },
  ];
  if (coverUri === undefined ? (book.coverPath ?? book.coverUrl) : coverUri) {
    const label = t('reads.cover.remove');
    items.push({
      icon: 'trash-outline',
      label,
      isDestructive: true,
      onPress: () => onChange(null),
    });
  }

  return (
    <Touchable
      aria-label={t('reads.cover.change')}
      style={styles.field}
      onPress={() => openSheet(<MenuSheet title={t('reads.cover.change')} items={items} />)}
    >
      {coverUri ? (
        <Image
          source={{ uri: coverUri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={styles.preview}
        />
      ) : (
        <BookCover
          book={coverUri === null ? { title: book.title, authors: book.authors } : book}
          width={COVER_WIDTH}
        />
      )}
      <Chip icon="camera-outline" label={t('reads.cover.change')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center', alignItems: 'center', gap: 12 },
  preview: { width: COVER_WIDTH, height: COVER_WIDTH * 1.5, borderRadius: 4 },
});

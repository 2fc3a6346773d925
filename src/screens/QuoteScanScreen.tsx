import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { CaptureStep } from '@/components/quoteScan/CaptureStep';
import { CropStep } from '@/components/quoteScan/CropStep';
import { DarkAppearance } from '@/components/quoteScan/DarkAppearance';
import { MarkStep } from '@/components/quoteScan/MarkStep';
import { FULL_FRAMING } from '@/domain/quoteScan/framing';
import { useTemporaryFile } from '@/hooks/useTemporaryFile';
import type { ScreenProps } from '@/navigation/routes';
import type { Photo } from '@/platform/photos';
import type { ScannedPage } from '@/services/quoteScan/quoteScanService';

export function QuoteScanScreen({ navigation, route }: ScreenProps<'QuoteScan'>) {
  const { bookId } = route.params;
  const isFocused = useIsFocused();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [framing, setFraming] = useState(FULL_FRAMING);
  const [page, setPage] = useState<ScannedPage | null>(null);
  useTemporaryFile(photo?.uri);
  useTemporaryFile(page?.photo.uri);
  const openQuoteEditor = () => navigation.replace('QuoteEditor', { bookId });

  // On iOS, swiping back would compete with dragging across the photo.
  useEffect(() => navigation.setOptions({ gestureEnabled: photo === null }), [navigation, photo]);

  function discardPhoto() {
    setPhoto(null);
    setFraming(FULL_FRAMING);
  }

  function renderStep() {
    if (page) return <MarkStep bookId={bookId} page={page} onChangePhoto={() => setPage(null)} />;
    if (!photo) return <CaptureStep onCapture={setPhoto} onTypeInstead={openQuoteEditor} />;
    return (
      <CropStep
        photo={photo}
        framing={framing}
        onChangeFraming={setFraming}
        onScan={setPage}
        onRetake={discardPhoto}
        onTypeInstead={openQuoteEditor}
      />
    );
  }

  return (
    <DarkAppearance>
      {isFocused && <StatusBar style="light" />}
      {renderStep()}
    </DarkAppearance>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackgroundPicker } from '@/components/pro/BackgroundPicker';
import { BackgroundPreview } from '@/components/pro/BackgroundPreview';
import { BackgroundTheme } from '@/components/pro/ShelfBackgroundTheme';
import { AppText } from '@/components/ui/AppText';
import { PushButton } from '@/components/ui/PushButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/contexts/services';
import type { Background } from '@/domain/pro/background';
import { useChosenBackgroundQuery, useIsPro } from '@/hooks/queries/proQueries';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { useTemporaryFile } from '@/hooks/useTemporaryFile';
import type { ScreenProps } from '@/navigation/routes';

export function ShelfBackgroundScreen({ navigation }: ScreenProps<'ShelfBackground'>) {
  const { t } = useTranslation();
  const { pro, device } = useServices();
  const isPro = useIsPro();
  const savedQuery = useChosenBackgroundQuery();
  const saved = savedQuery.data ?? { name: 'none' };
  const [draft, setDraft] = useState<Background | null>(null);
  const [pickedPhoto, setPickedPhoto] = useState<Background | null>(null);
  const selection = draft ?? saved;
  const isLocked = !isPro && selection.name !== 'none';

  useTemporaryFile(pickedPhoto?.name === 'photo' ? pickedPhoto.uri : null);
  const pickPhoto = useAction(async () => {
    const photo = await device.photos.pickPhoto();
    if (!photo) return;
    const background: Background = { name: 'photo', uri: photo.uri };
    setPickedPhoto(background);
    setDraft(background);
  });
  const save = useAction(async () => {
    await pro.saveBackground(selection);
    showToast(t('pro.background.saved'));
    navigation.popTo('Tabs', { screen: 'Library' });
  });

  const footer = isLocked ? (
    <PushButton
      label={t('pro.background.unlock')}
      icon="lock-closed-outline"
      onPress={() => navigation.navigate('Paywall')}
    />
  ) : (
    <PushButton
      label={t('pro.background.use')}
      disabled={selection.name === saved.name && selection !== pickedPhoto}
      isBusy={save.isPending}
      onPress={save.run}
    />
  );

  return (
    <Screen title={t('pro.background.title')} footer={savedQuery.data && footer}>
      <QueryView query={savedQuery}>
        {() => (
          <>
            <BackgroundTheme background={selection}>
              <BackgroundPreview background={selection} />
            </BackgroundTheme>
            <BackgroundPicker
              selectedName={selection.name}
              photo={pickedPhoto ?? (saved.name === 'photo' ? saved : null)}
              onSelect={setDraft}
              onPickPhoto={pickPhoto.run}
            />
            {selection.name === 'photo' && (
              <TextButton label={t('pro.background.changePhoto')} onPress={pickPhoto.run} />
            )}
            {!isPro && (
              <AppText variant="caption" color="mutedText" isCentered>
                {t(saved.name === 'none' ? 'pro.background.freeHint' : 'pro.background.lapsedHint')}
              </AppText>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

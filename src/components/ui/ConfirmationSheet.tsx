import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentSheet, useOpenSheet } from '@/contexts/sheets';
import { PushButton } from './PushButton';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: Confirmation & { onConfirm(): void }) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  return (
    <Sheet title={title} subtitle={message}>
      <View style={styles.buttons}>
        <PushButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => {
            onConfirm();
            closeSheet();
          }}
        />
        <PushButton
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={closeSheet}
        />
      </View>
    </Sheet>
  );
}

/** Returns a function that asks the reader and resolves to whether they confirmed. */
export function useConfirmation() {
  const openSheet = useOpenSheet();
  return useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => {
        openSheet(<ConfirmationSheet {...confirmation} onConfirm={() => resolve(true)} />, () =>
          resolve(false),
        );
      }),
    [openSheet],
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8, marginTop: 8 },
});

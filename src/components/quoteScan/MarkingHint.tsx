import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** Says what to do next, in the position of the quote that is about to be marked. */
export function MarkingHint({ message, children }: { message: string; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <AppText aria-live="polite">{message}</AppText>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
  },
});

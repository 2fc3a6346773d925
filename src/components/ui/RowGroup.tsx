import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <View>
      {title ? (
        <AppText role="heading" variant="captionStrong" color="mutedText" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: 4, marginBottom: 5 },
  card: { paddingVertical: 0 },
  divider: { height: 1 },
});

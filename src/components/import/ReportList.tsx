import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/theme/metrics';

const ESTIMATED_ROW_HEIGHT = 78;

export interface ReportProps<Plan> {
  plan: Plan;
  fileName: string;
  /** False for the preview, true for the summary. */
  isDone: boolean;
}

interface ReportListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Shown above the items. */
  children: ReactNode;
  footer?: ReactNode;
  ref?: Ref<LegendListRef>;
}

export function ReportList<Item>({
  items,
  getKey,
  renderItem,
  children,
  footer,
  ref,
}: ReportListProps<Item>) {
  return (
    <LegendList
      ref={ref}
      tabIndex={0}
      recycleItems
      data={items}
      extraData={items}
      keyExtractor={getKey}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      maintainVisibleContentPosition={false}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingLeft: GUTTER, paddingRight: GUTTER },
  header: { gap: 12 },
  footer: { paddingVertical: 12 },
});

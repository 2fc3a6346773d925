import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

interface ChartCardProps {
  title: string;
  /** Content at the end of the title's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, accessory, children }: ChartCardProps) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <SectionHeader title={title}>{accessory}</SectionHeader>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface MessageViewProps {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** Buttons that lead on. */
  children?: ReactNode;
}

/** A centred empty, error or permission state that fills the remaining space. */
export function MessageView({ title, message, icon, illustration, children }: MessageViewProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors.accentTint }]}>
          <Icon name={icon} size={32} color="accentText" />
        </View>
      )}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="mutedText" isCentered style={styles.column}>
        {message}
      </AppText>
      {children ? <View style={[styles.column, styles.actions]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 24 },
  iconTile: {
    width: 72,
    height: 72,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { maxWidth: '100%', marginTop: 18, marginBottom: 4 },
  column: { width: '100%', maxWidth: 290 },
  actions: { marginTop: 24, gap: 8 },
});

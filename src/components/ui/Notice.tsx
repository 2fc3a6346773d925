import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/announcements';
import { radii } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  isError?: boolean;
  /** `TextButton`s shown under the message. */
  children?: ReactNode;
}

/** A tinted message within a screen, announced when it appears. */
export function Notice({ message, title, icon, isError, children }: NoticeProps) {
  const { colors } = useAppTheme();
  useAnnouncement(title ? `${title}\n${message}` : message, { isAlert: true });
  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor: isError ? colors.errorTint : colors.accentTint }]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
        color={isError ? 'errorText' : 'accentText'}
      />
      <View style={styles.body}>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        <AppText>{message}</AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radii.medium },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginBottom: -10 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'style' | 'children'> {
  label: string;
  icon?: IconName;
  description?: string;
  /** Muted text at the end of the row. */
  value?: string;
  /** Accent text at the end of the row, such as "Change". */
  actionLabel?: string;
  /** Any other content at the end of the row. Null hides the default chevron. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

/** A line of a `RowGroup`. */
export function Row({
  label,
  icon,
  description,
  value,
  actionLabel,
  accessory,
  isDestructive,
  ...props
}: RowProps) {
  const hasChevron =
    props.onPress && accessory === undefined && !value && !actionLabel && !isDestructive;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'errorText' : 'accentText'} />}
      <View style={styles.body}>
        <View style={description ? styles.describedTexts : styles.texts}>
          <AppText variant="label" color={isDestructive ? 'errorText' : 'text'}>
            {label}
          </AppText>
          {description ? (
            <AppText variant="caption" color="mutedText">
              {description}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="mutedText" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {actionLabel ? (
          <AppText variant="strong" color="accentText" style={styles.value}>
            {actionLabel}
          </AppText>
        ) : null}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={17} color="mutedText" />}
    </>
  );
  return props.onPress ? (
    <Touchable style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12 },
  // A value that does not fit beside the label moves below it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingVertical: 8,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
  describedTexts: { flexGrow: 1, flexBasis: '55%' },
  value: { maxWidth: '100%' },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  /** Cuts a long title short. */
  titleLines?: number;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** On the right, and part of the row: text, a figure or a badge. */
  value?: ReactNode;
  /** On the right, beside the row: a button of its own. */
  trailing?: ReactNode;
  chevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  titleLines,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  disabled,
  chevron = !!onPress && !trailing,
}: RowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <Stack grow gap="none">
        <Text variant="strong" numberOfLines={titleLines} color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {typeof value === 'string' ? (
        <Text variant="label" color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
      {chevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <Stack row gap="none">
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {!!trailing && (
        <Stack row gap="xs" style={styles.trailing}>
          {trailing}
        </Stack>
      )}
    </Stack>
  );
}

/** Rows on one card, with a rule between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  value: { maxWidth: '45%' },
  trailing: { paddingRight: space.md },
});

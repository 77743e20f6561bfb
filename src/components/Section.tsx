import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Button, type Action } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** A count or subtotal, on the right. */
  detail?: string;
  action?: Action;
}

export function SectionLabel({ title, detail, action }: SectionLabelProps) {
  return (
    <Stack row style={styles.label}>
      <Text role="heading" aria-level={2} variant="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="label" color="muted">
          {detail}
        </Text>
      )}
      {action && <Button {...action} variant="text" compact style={styles.action} />}
    </Stack>
  );
}

export function Section({ children, ...label }: SectionLabelProps & { children: ReactNode }) {
  return (
    <Stack>
      <SectionLabel {...label} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.xs, paddingTop: space.xs },
  title: { flex: 1 },
  action: { margin: -space.md },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Button, type Action } from './Button';
import { HangingSign } from './HangingSign';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" gap="xl" style={styles.state}>
      <HangingSign icon={icon} />
      <Stack gap="sm" style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      <Stack gap="sm" style={styles.words}>
        {action && <Button {...action} />}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.lg },
  words: { width: '100%', maxWidth: 300 },
});

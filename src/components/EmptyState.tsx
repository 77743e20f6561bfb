import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/useAppNavigation';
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

export function NoResults() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="magnify" title={t('common.noResults.title')} message={t('common.noResults.message')} />
  );
}

/** For a detail screen whose record was deleted. */
export function GoneState({ title }: { title?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="file-hidden"
      title={title ?? t('common.gone.title')}
      message={t('common.gone.message')}
      action={{ label: t('common.gone.action'), onPress: () => navigation.goBack() }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.lg },
  words: { width: '100%', maxWidth: 300 },
});

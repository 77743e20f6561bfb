import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../../core/limits';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePreferences } from '../../data/preferences';
import { makeStyles, radius, space } from '../../theme';

const MOST_SHOWN = 8;

function useUnderstood(text: string) {
  const { locale } = usePreferences();
  const words = useDeferredValue(text).slice(0, LIMITS.descriptionCharacters);
  // The engine and its price book are evaluated at the first word, so they cost nothing at launch.
  const { data: understand } = useQuery({
    queryKey: ['engine'],
    queryFn: async () => (await import('../../../core/drafting/understand')).understand,
    enabled: text !== '',
    staleTime: Infinity,
  });
  return useMemo(() => understand?.(words, locale) ?? [], [understand, words, locale]);
}

/** The tasks and measures found in a text so far. */
export function Understood({ text }: { text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tasks = useUnderstood(text);
  if (tasks.length === 0) return null;
  return (
    <View style={styles.panel}>
      <Text variant="overline" color="muted" aria-hidden>
        {t('home.understood')}
      </Text>
      <Stack role="list" aria-label={t('home.understood')} gap="sm">
        {tasks.slice(-MOST_SHOWN).map(({ id, label, place, measure }) => (
          <Stack key={id} role="listitem" row gap="sm" align="flex-start">
            <Icon name="check-circle" size={18} color="money" />
            <Text variant="label" style={styles.label}>
              {label}
              {!!place && <Text variant="small" color="muted">{` · ${place}`}</Text>}
            </Text>
            <Text variant="label" color="accent">
              {measure}
            </Text>
          </Stack>
        ))}
      </Stack>
      {tasks.length > MOST_SHOWN && (
        <Text variant="small" color="muted">
          {t('home.andMore', { count: tasks.length - MOST_SHOWN })}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.chrome,
  },
  label: { flex: 1 },
}));

import { useTranslation } from 'react-i18next';
import { ALLOWANCES, hasRoom, PLAN_LIMITS } from '../../../core/plans/plans';
import type { Plan } from '../../../core/records/subscription';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToday } from '../../components/useToday';
import { useUsage } from '../../data/subscription';

export function UsageMeters({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const usage = useUsage(useToday());
  return ALLOWANCES.map((allowance) => {
    const label = t(`account.usage.${allowance}`);
    const used = usage[allowance];
    const limit = PLAN_LIMITS[plan][allowance];
    const isLimited = Number.isFinite(limit);
    const isFull = !hasRoom(plan, allowance, used);
    return (
      <Stack key={allowance} role="group" aria-label={label} gap="xs">
        <Stack row wrap justify="space-between" gap="xs">
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text variant="label" color={isFull ? 'danger' : 'text'}>
            {t(isLimited ? 'account.usage.outOf' : 'account.usage.unlimited', { used, limit })}
          </Text>
        </Stack>
        {isLimited && <ProgressBar label={label} value={used / limit} color={isFull ? 'danger' : 'action'} />}
      </Stack>
    );
  });
}

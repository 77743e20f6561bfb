import { useTranslation } from 'react-i18next';
import { ALLOWANCES, PLAN_LIMITS } from '../../../core/plans/plans';
import { PLANS, type Plan } from '../../../core/records/subscription';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ChalkLine } from '../../components/ChalkLine';
import { haptics } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOffers } from '../../data/subscription';
import { makeStyles, space } from '../../theme';

function Limits({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack row wrap align="flex-start" gap="sm">
      {ALLOWANCES.map((allowance) => {
        const limit = PLAN_LIMITS[plan][allowance];
        return (
          <Stack key={allowance} gap="none" style={styles.limit}>
            <Text variant="figureSmall">{Number.isFinite(limit) ? limit : t('account.plans.unlimited')}</Text>
            <Text variant="caption" color="muted">
              {t(`account.plans.limit.${allowance}`)}
            </Text>
          </Stack>
        );
      })}
    </Stack>
  );
}

interface PlanCardsProps {
  chosen: Plan;
  current?: Plan;
  onChoose: (plan: Plan) => void;
}

export function PlanCards({ chosen, current, onChoose }: PlanCardsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { offers } = useOffers();
  return (
    <Stack role="radiogroup" aria-label={t('account.plans.label')}>
      {PLANS.map((plan) => {
        const isChosen = plan === chosen;
        const offer = offers?.find((candidate) => candidate.plan === plan);
        return (
          <Card
            key={plan}
            role="radio"
            aria-checked={isChosen}
            style={[styles.card, isChosen && styles.chosen]}
            onPress={() => {
              haptics.tick();
              onChoose(plan);
            }}
          >
            <Stack row wrap gap="sm">
              <Icon
                name={isChosen ? 'check-circle' : 'circle-outline'}
                color={isChosen ? 'accent' : 'outline'}
              />
              <Text variant="heading">{t(`common.plan.${plan}`)}</Text>
              {offer && (
                <Text variant="figureSmall" style={styles.price}>
                  {offer.price}
                  <Text variant="badge" color="muted">
                    {t('account.plans.perMonth')}
                  </Text>
                </Text>
              )}
            </Stack>
            <Stack row gap="sm">
              <Stack grow>
                <ChalkLine thickness={1.5} color={isChosen ? 'action' : 'border'} />
              </Stack>
              {plan === current && <Badge label={t('account.plans.current')} tone="money" />}
            </Stack>
            <Limits plan={plan} />
          </Card>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.sm, paddingVertical: space.md, borderWidth: 2, borderColor: colors.card },
  limit: { minWidth: '31%' },
  price: { marginLeft: 'auto' },
  chosen: { borderColor: colors.action },
}));

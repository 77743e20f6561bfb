import { useTranslation } from 'react-i18next';
import { AppError, type ErrorDetails } from '../../core/api/errors';
import { PLAN_LIMITS, planThatLifts } from '../../core/plans/plans';
import { useAppNavigation } from '../navigation/useAppNavigation';
import type { Action } from './Button';
import { ask } from './dialogs';

/**
 * Returns a function that opens the upgrade prompt for a `limitReached` error, whose `plan` is the
 * user's current one, and says whether it did. `fallback` is the way on without upgrading.
 */
export function useUpgradePrompt() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function offerFor({ plan, allowance }: ErrorDetails) {
    if (!plan || !allowance)
      return { message: t('errors.limitReached'), label: t('common.upgrade.seePlans') };
    const suggested = planThatLifts(plan, allowance);
    const current = { plan: t(`common.plan.${plan}`), limit: PLAN_LIMITS[plan][allowance] };
    const next = { plan: t(`common.plan.${suggested}`), limit: PLAN_LIMITS[suggested][allowance] };
    const gain = t(Number.isFinite(next.limit) ? 'common.upgrade.raises' : 'common.upgrade.lifts', next);
    return {
      suggested,
      message: `${t(`common.upgrade.used.${allowance}`, current)} ${gain}`,
      label: t('common.upgrade.action', next),
    };
  }

  async function prompt(details: ErrorDetails, fallback?: Action) {
    const { suggested, message, label } = offerFor(details);
    const choice = await ask({
      icon: 'arrow-up-bold-circle-outline',
      title: t('common.upgrade.title'),
      message,
      cancelLabel: t('common.later'),
      choices: [
        { value: 'upgrade', label },
        ...(fallback ? [{ value: 'fallback', label: fallback.label, variant: 'secondary' as const }] : []),
      ],
    });
    if (choice === 'upgrade') navigation.navigate('Subscription', { suggested });
    if (choice === 'fallback') fallback?.onPress();
  }

  return (error: unknown, fallback?: Action): boolean => {
    const atLimit = error instanceof AppError && error.code === 'limitReached';
    if (atLimit) void prompt(error.details, fallback);
    return atLimit;
  };
}

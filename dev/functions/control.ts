import { onRequest } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../../core/api/endpoint';
import { DAY_MS, monthOf, parisDay } from '../../core/calendar/days';
import { PLAN_LIMITS } from '../../core/plans/plans';
import { SINGLETON_ID } from '../../core/records/business';
import { createFunctions } from '../../functions/src/createFunctions';
import { Account } from '../../functions/src/store/account';
import { emulatorAdmin } from './admin';
import { devServerServices } from './services';

export type ControlRequest =
  { action: 'runDailyJob'; daysAhead: number } | { action: 'lapsePlan' | 'exhaustAllowances'; uid: string };

async function runDailyJob(daysAhead: number): Promise<void> {
  const now = () => Date.now() + daysAhead * DAY_MS;
  const { daily } = createFunctions(() => ({ ...devServerServices(), now }));
  await daily.run({ scheduleTime: new Date(now()).toISOString() });
}

const ACCOUNT_ACTIONS = {
  lapsePlan: (account: Account) =>
    account.transact(async (transaction) => {
      const subscription = await transaction.require('subscription', SINGLETON_ID);
      const currentPeriodEnd = Date.now() - DAY_MS;
      transaction.put('subscription', {
        ...subscription,
        status: 'canceled',
        renews: false,
        currentPeriodEnd,
      });
    }),

  exhaustAllowances: (account: Account) =>
    account.transact(async (transaction) => {
      const { plan } = await transaction.require('subscription', SINGLETON_ID);
      const { aiQuotes, receiptScans } = PLAN_LIMITS[plan];
      if (aiQuotes === Infinity) throw new Error('This plan has no limit');
      transaction.put('usage', { id: monthOf(parisDay(Date.now())), aiQuotes, receiptScans });
    }),
};

/** The server's side of the dev menu. */
export const control = onRequest({ region: FUNCTIONS_REGION, cors: true }, async (request, response) => {
  const asked = request.body as ControlRequest;
  try {
    if (asked.action === 'runDailyJob') await runDailyJob(asked.daysAhead);
    else await ACCOUNT_ACTIONS[asked.action](new Account(emulatorAdmin().db, asked.uid));
    response.sendStatus(204);
  } catch (error) {
    response
      .status(500)
      .type('text')
      .send((error as Error).message);
  }
});

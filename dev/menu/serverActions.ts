import { currentAddresses } from '../addresses';
import type { ControlRequest } from '../functions/control';

async function control(request: ControlRequest): Promise<void> {
  const response = await fetch(`${currentAddresses().functionsUrl}/control`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (!response.ok) throw new Error(await response.text());
}

export const runDailyJob = (daysAhead = 0) => control({ action: 'runDailyJob', daysAhead });
export const lapsePlan = (uid: string) => control({ action: 'lapsePlan', uid });
export const exhaustAllowances = (uid: string) => control({ action: 'exhaustAllowances', uid });

import { onRequest, type HttpsOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION, type Host } from '../../core/api/endpoint';
import { accountJobs } from './accounts';
import { billingJobs } from './billing';
import { createNotificationFunctions } from './billing/notifications';
import { runDailyJobs } from './daily';
import { draftingJobs } from './drafting';
import { HANDLERS } from './handlers';
import { CALL_TIMEOUT_SECONDS } from './http/once';
import { serveCalls } from './http/serveCalls';
import { mediaJobs } from './media';
import { createPublicFunctions } from './public';
import { quoteJobs } from './quotes';
import type { Runtime, ServerServices } from './services';

export function createFunctions(
  createServices: () => ServerServices,
  secrets?: Runtime['options']['secrets'],
) {
  let services: ServerServices | undefined;
  const runtime: Runtime = {
    services: () => (services ??= createServices()),
    options: { region: FUNCTIONS_REGION, secrets: secrets ?? [] },
  };

  const host = (name: Host, size: HttpsOptions) =>
    onRequest(
      { ...runtime.options, cors: true, timeoutSeconds: CALL_TIMEOUT_SECONDS, ...size },
      serveCalls(
        HANDLERS.filter(({ endpoint }) => endpoint.host === name),
        runtime.services,
      ),
    );

  return {
    api: host('api', { memory: '1GiB', concurrency: 40 }),
    reading: host('reading', { memory: '2GiB', cpu: 2, concurrency: 8 }),
    documents: host('documents', { memory: '2GiB', concurrency: 4 }),
    daily: onSchedule(
      {
        ...runtime.options,
        schedule: '5 0 * * *',
        timeZone: 'Europe/Paris',
        memory: '512MiB',
        timeoutSeconds: 1800,
        retryCount: 3,
      },
      () =>
        runDailyJobs(
          [...quoteJobs, ...billingJobs, ...accountJobs, ...mediaJobs, ...draftingJobs],
          runtime.services(),
        ),
    ),
    ...createPublicFunctions(runtime),
    ...createNotificationFunctions(runtime),
  };
}

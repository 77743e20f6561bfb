import type { ServerServices } from './services';

export type DailyJob = (services: ServerServices) => Promise<unknown>;

/** One job's failure stops no other, and still fails the run so that the scheduler retries it. */
export async function runDailyJobs(jobs: DailyJob[], services: ServerServices): Promise<void> {
  const outcomes = await Promise.allSettled(jobs.map((job) => job(services)));
  const failures = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : []));
  if (failures.length > 0) throw new AggregateError(failures, 'A daily job failed');
}

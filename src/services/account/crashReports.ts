import { captureException, init } from '@sentry/react-native';
import { scrubEvent } from './scrubEvent';
import type { CrashReports } from './types';

export function sentryCrashReports(dsn: string | undefined): CrashReports {
  if (!dsn) return { report: () => {} };
  // Native crashes skip `beforeSend`, so breadcrumbs are never collected in the first place.
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
  return { report: (error) => void captureException(error) };
}

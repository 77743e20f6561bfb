import type { DailyJob } from '../daily';
import type { Handler } from '../http/handler';

export const billingHandlers: Handler[] = [];
export const billingJobs: DailyJob[] = [];

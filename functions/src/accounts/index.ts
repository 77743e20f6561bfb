import type { DailyJob } from '../daily';
import type { Handler } from '../http/handler';

export const accountHandlers: Handler[] = [];
export const accountJobs: DailyJob[] = [];

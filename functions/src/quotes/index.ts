import type { DailyJob } from '../daily';
import type { Handler } from '../http/handler';

export const quoteHandlers: Handler[] = [];
export const quoteJobs: DailyJob[] = [];

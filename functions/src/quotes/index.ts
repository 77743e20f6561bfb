import type { DailyJob } from '../daily';
import type { Handler } from '../http/handler';
import { answerHandlers } from './answer';
import { deliveryHandlers } from './deliver';
import { expireQuotes } from './expire';

export const quoteHandlers: Handler[] = [...deliveryHandlers, ...answerHandlers];
export const quoteJobs: DailyJob[] = [expireQuotes];

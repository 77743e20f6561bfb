import type { Handler } from '../http/handler';

export const receiptHandlers: Handler[] = [];

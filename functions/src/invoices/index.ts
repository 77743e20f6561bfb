import type { Handler } from '../http/handler';

export const invoiceHandlers: Handler[] = [];

import type { Handler } from '../http/handler';

export const revisionHandlers: Handler[] = [];

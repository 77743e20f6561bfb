import type { Handler } from '../http/handler';

export const draftingHandlers: Handler[] = [];

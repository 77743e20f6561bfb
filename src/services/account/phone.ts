import type { AccountServices } from './types';

export const phoneAccountServices = (): AccountServices => ({});

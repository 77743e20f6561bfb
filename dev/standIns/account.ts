import type { AccountServices } from '../../src/services/account/types';

export const devAccountServices = (): AccountServices => ({});

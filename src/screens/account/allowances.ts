import type { Allowance } from '../../../core/plans/plans';

export const ALLOWANCES: Allowance[] = ['aiQuotes', 'receiptScans', 'clients'];

import { cents } from '../../core/money/amounts';
import { blankQuote } from '../../core/quotes/drafts';
import { BLANK_RECIPIENT, type Client } from '../../core/records/client';
import type { Expense } from '../../core/records/expense';
import type { Quote } from '../../core/records/quote';

export const aQuote = (fields: Partial<Quote> = {}): Quote => ({ ...blankQuote('q', 'fr', 1), ...fields });

export const aClient = (fields: Partial<Client> = {}): Client => ({
  ...BLANK_RECIPIENT,
  id: 'c',
  name: 'Martin',
  notes: '',
  createdAt: 1,
  ...fields,
});

export const anExpense = (fields: Partial<Expense> = {}): Expense => ({
  id: 'e',
  merchant: 'Point.P',
  date: '2026-03-04',
  totalTtc: cents(12_000),
  vat: cents(2000),
  category: 'materials',
  receiptKey: null,
  createdAt: 1,
  ...fields,
});

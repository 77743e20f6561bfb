import { randomUUID } from 'node:crypto';
import { DAY_MS, parisDay } from '../../core/calendar/days';
import { eurosToCents, unitsToThousandths } from '../../core/money/amounts';
import { blankLine, blankQuote, quoteTotals } from '../../core/quotes/drafts';
import { addressedTo } from '../../core/quotes/recipient';
import { BLANK_BUSINESS, SINGLETON_ID, type Business } from '../../core/records/business';
import type { CatalogItem } from '../../core/records/catalogItem';
import { BLANK_RECIPIENT, type Client } from '../../core/records/client';
import type { Expense } from '../../core/records/expense';
import type { Quote } from '../../core/records/quote';
import type { QuoteLine } from '../../core/records/quoteLine';
import type { Subscription } from '../../core/records/subscription';

// Valid records for sample data and tests. Phone numbers come from the ranges that France reserves for fiction.

export const SAMPLE_BUSINESS: Business = {
  ...BLANK_BUSINESS,
  name: 'Marchand Peinture',
  ownerName: 'Julien Marchand',
  legalForm: 'EI',
  address: '14 rue des Ateliers\n44000 Nantes',
  phone: '06 39 98 14 27',
  email: 'marchand.peinture@example.com',
  registrationNo: '12345678200010',
  vatNo: 'FR11123456782',
  defaultVat: 10,
  insurance: 'Mutuelle Exemple, garantie décennale n° 2041-7788, France métropolitaine',
  mediator: 'Médiation Exemple, 3 place du Marché, 44000 Nantes, mediation.example.org',
  iban: 'FR7630006000011234567890189',
  bic: 'AGRIFRPP',
};

export const sampleSubscription = (fields?: Partial<Subscription>): Subscription => ({
  id: SINGLETON_ID,
  plan: 'pro',
  status: 'active',
  currentPeriodEnd: Date.now() + 365 * DAY_MS,
  renews: true,
  store: 'google',
  externalCustomerId: '',
  ...fields,
});

/** Each has an address of its own, since tests share one inbox. */
export const sampleClient = (fields?: Partial<Client>): Client => ({
  ...BLANK_RECIPIENT,
  id: randomUUID(),
  name: 'Claire Fontaine',
  email: `claire.${randomUUID().slice(0, 8)}@example.com`,
  phone: '06 39 98 52 10',
  address: '8 allée des Tilleuls\n44300 Nantes',
  notes: '',
  createdAt: Date.now(),
  ...fields,
});

export const sampleLine = (
  description: string,
  units: number,
  euros: number,
  fields?: Partial<QuoteLine>,
): QuoteLine => ({
  ...blankLine(randomUUID(), 20),
  description,
  qty: unitsToThousandths(units),
  unitPrice: eurosToCents(euros),
  ...fields,
});

/** A draft. Unless given lines, it holds 2 × €100 at 20 %. */
export function sampleQuote({ client, ...fields }: Partial<Quote> & { client?: Client } = {}): Quote {
  const quote = {
    ...blankQuote(randomUUID(), 'en', Date.now()),
    title: 'Bedroom repaint',
    lines: [sampleLine('Paint the walls', 2, 100)],
    ...(client && addressedTo(client)),
    ...fields,
  };
  return { ...quote, totals: quoteTotals(quote, SAMPLE_BUSINESS) };
}

export const sampleCatalogItem = (
  name: string,
  euros: number,
  fields?: Partial<CatalogItem>,
): CatalogItem => ({
  id: randomUUID(),
  name,
  type: 'labour',
  unit: 'm²',
  unitPrice: eurosToCents(euros),
  vatRate: 10,
  priceBookKey: null,
  ...fields,
});

export const sampleExpense = (merchant: string, euros: number, fields?: Partial<Expense>): Expense => ({
  id: randomUUID(),
  merchant,
  date: parisDay(Date.now()),
  totalTtc: eurosToCents(euros),
  vat: eurosToCents(euros / 6),
  category: 'materials',
  receiptKey: null,
  createdAt: Date.now(),
  ...fields,
});

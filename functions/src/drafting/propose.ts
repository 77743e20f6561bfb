import { AppError } from '../../../core/api/errors';
import { toStoredSheet, type JobSheet, type StoredSheet } from '../../../core/drafting/jobSheet';
import { priceJob } from '../../../core/drafting/priceJob';
import { totalsWithinLimits } from '../../../core/quotes/editing';
import { addressedTo } from '../../../core/quotes/recipient';
import type { Business } from '../../../core/records/business';
import { BLANK_RECIPIENT } from '../../../core/records/client';
import { quoteSchema, type Quote } from '../../../core/records/quote';
import type { Call } from '../http/handler';
import type { Account } from '../store/account';
import { readThroughDigest } from './digest';
import type { Job, Proposal } from './generation';
import { withImages } from './photos';

/** A name that is not in the directory becomes a one-off recipient. */
async function addressee(named: JobSheet['client'], account: Account) {
  const client = named?.id ? await account.get('clients', named.id) : null;
  if (client) return addressedTo(client);
  return { clientId: null, recipient: named && { ...BLANK_RECIPIENT, name: named.name } };
}

/** What a job is read and priced against. */
export function readBooks(account: Account) {
  const books = Promise.all([
    account.business(),
    readThroughDigest(account, 'catalogItems', (item) => item),
    readThroughDigest(account, 'clients', ({ id, name, company }) => ({ id, name, company })),
  ]).then(([business, catalogue, clients]) => ({ business, catalogue, clients }));
  // They are read while the call is being allowed, and nothing awaits them if it is refused.
  books.catch(() => {});
  return books;
}

interface Circumstances {
  books: ReturnType<typeof readBooks>;
  /** The last reading of the same job, on a re-run. */
  earlier: StoredSheet | null;
  signal: AbortSignal;
}

/** Reads a job and prices it with the account's catalogue. */
export async function propose(job: Job, call: Call, { books, earlier, signal }: Circumstances) {
  const { account, services } = call;
  const [{ business, catalogue, clients }, { photos, images }] = await Promise.all([
    books,
    withImages(job.photos, call),
  ]);
  const sheet = await services.jobReader.read(
    { ...job, photos, clients },
    { catalogue, images, earlier, signal },
  );
  const { defaultVat, vatMode } = business;
  const draft = priceJob(sheet, { catalogue, defaultVat, vatMode, locale: job.locale });
  if (draft.lines.length === 0) throw new AppError('notAJob');

  const proposal: Proposal = {
    ...(await addressee(draft.client, account)),
    title: draft.title,
    siteAddress: draft.siteAddress,
    depositPercent: draft.depositPercent ?? 0,
    discountPercent: draft.discountPercent ?? 0,
    lines: draft.lines,
    assumptions: draft.assumptions,
    questions: draft.questions,
    photoFindings: draft.photoFindings,
  };
  return { sheet: toStoredSheet(sheet), proposal, business };
}

/** Totals a generated quote, and refuses one that the app could not open or save. */
export function totalled(quote: Quote, business: Business): Quote {
  const checked = quoteSchema.safeParse({ ...quote, totals: totalsWithinLimits(quote, business) });
  if (checked.success) return checked.data;
  const isTooLarge = checked.error.issues.some(({ message }) => message === 'tooLarge');
  throw new AppError(isTooLarge ? 'amountTooLarge' : 'generationFailed', {}, { cause: checked.error });
}

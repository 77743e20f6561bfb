import {
  followUpQuote,
  issueQuoteLink,
  issueQuotePdf,
  markQuoteShared,
  sendQuote,
  sendSignedQuote,
  type Letter,
} from '../../../core/api/documents';
import { AppError } from '../../../core/api/errors';
import { PUBLIC_WORDING } from '../../../core/documents/quote/publicPage';
import { outgoingSnapshot, sharedSnapshot } from '../../../core/documents/quote/snapshot';
import { isAwaitingAnswer, isLocked } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import { asPdfFile, freezeFiles, type PrintedDocument } from '../documents/files';
import { mailDocument } from '../documents/mailDocument';
import { handle, type Call } from '../http/handler';
import { logged, type QuoteEvent } from './history';
import { printQuote } from './print';
import { publish, readReady, type Revision } from './revision';

type Outgoing = Revision & { quote: Quote };

const linkTo = (quote: Quote, { services }: Call): string => `${services.publicUrl}/${quote.publicToken}`;

/** Gives a quote its number and link. A client who has a revision keeps it until `markDelivered`. */
async function issue(call: Call, quoteId: string, choose = sharedSnapshot): Promise<Outgoing> {
  const outgoing = await call.account.transact(async (transaction) => {
    const ready = await readReady(transaction, call, quoteId, choose);
    if (ready.quote.sentAt !== null) return ready;
    const { quote, isNew } = await publish(transaction, call, ready.quote, ready);
    if (isNew) transaction.put('quotes', { ...quote, status: 'draft' });
    return { ...ready, quote, snapshot: { ...ready.snapshot, number: quote.number } };
  });
  await freezeFiles(call.media, outgoing.snapshot.business);
  return outgoing;
}

const markDelivered = (call: Call, outgoing: Outgoing, event: QuoteEvent, detail?: string) =>
  call.account.transact(async (transaction) => {
    const current = await transaction.require('quotes', outgoing.quote.id);
    // Signed on another phone while the mail was leaving.
    if (isLocked(current)) return;
    const { quote, isNew } = await publish(transaction, call, current, outgoing);
    const startsAfresh = isNew || !isAwaitingAnswer(current, call.today);
    const progress = startsAfresh ? ({ status: 'sent', viewedAt: null, declinedAt: null } as const) : {};
    transaction.put('quotes', logged({ ...quote, ...progress, sentAt: call.now }, event, call.now, detail));
  });

const record = (call: Call, quoteId: string, event: QuoteEvent, detail: string, change?: Partial<Quote>) =>
  call.account.transact(async (transaction) => {
    const quote = await transaction.require('quotes', quoteId);
    transaction.put('quotes', logged({ ...quote, ...change }, event, call.now, detail));
  });

async function mailQuote(call: Call, quote: Quote, printing: Promise<PrintedDocument>, letter: Letter) {
  try {
    const printed = await printing;
    const label = PUBLIC_WORDING[printed.model.content.locale].open;
    await mailDocument(call, printed, letter, { label, url: linkTo(quote, call) });
  } catch (error) {
    await record(call, quote.id, 'emailFailed', letter.to);
    throw error;
  }
}

export const deliveryHandlers = [
  handle(sendQuote, async ({ quoteId, ...letter }, call) => {
    const outgoing = await issue(call, quoteId, outgoingSnapshot);
    await mailQuote(call, outgoing.quote, printQuote(call, outgoing.snapshot), letter);
    await markDelivered(call, outgoing, 'emailed', letter.to);
  }),

  handle(followUpQuote, async ({ quoteId, ...letter }, call) => {
    const quote = await call.account.require('quotes', quoteId);
    if (!isAwaitingAnswer(quote, call.today)) throw new AppError('wrongStatus');
    const { snapshot } = await call.account.require('issuedQuotes', quoteId);
    await mailQuote(call, quote, printQuote(call, snapshot), letter);
    await record(call, quoteId, 'followedUp', letter.to, { lastFollowUpAt: call.now });
  }),

  handle(sendSignedQuote, async ({ quoteId, ...letter }, call) => {
    const quote = await call.account.require('quotes', quoteId);
    if (!isLocked(quote)) throw new AppError('wrongStatus');
    const acceptance = await call.account.require('acceptances', quoteId);
    await mailQuote(call, quote, printQuote(call, acceptance.snapshot, acceptance), letter);
    await record(call, quoteId, 'emailed', letter.to);
  }),

  handle(issueQuoteLink, async ({ quoteId }, call) => {
    const quote = await call.account.require('quotes', quoteId);
    return { link: linkTo(isLocked(quote) ? quote : (await issue(call, quoteId)).quote, call) };
  }),

  handle(issueQuotePdf, async ({ quoteId }, call) => {
    const acceptance = await call.account.get('acceptances', quoteId);
    const { snapshot } = acceptance ?? (await issue(call, quoteId));
    return asPdfFile(await printQuote(call, snapshot, acceptance));
  }),

  handle(markQuoteShared, async ({ quoteId }, call) => {
    if (isLocked(await call.account.require('quotes', quoteId))) await record(call, quoteId, 'shared', '');
    else await markDelivered(call, await issue(call, quoteId), 'shared');
  }),
];

import { signQuote } from '../../core/api/documents';
import type { InputOf } from '../../core/api/endpoint';
import { parisDay } from '../../core/calendar/days';
import { shownSnapshot } from '../../core/documents/quote/snapshot';
import { contentHashOf } from '../../functions/src/quotes/revision';
import type { testAccount } from './testAccount';

type Owner = Pick<Awaited<ReturnType<typeof testAccount>>, 'account' | 'call' | 'clock'>;
type Approval = InputOf<typeof signQuote>;

const FLOURISH =
  'M20 170C120-40 150 20 90 200S200 60 230 130s50-70 80 0 60-60 90-10 90-30 170-50M60 190l480-30';

/** A PNG of an SVG path, as the signature pad would make it. */
export async function drawnPng(path = FLOURISH): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="260"><path d="${path}" fill="none" stroke="#141b2b" stroke-width="6" stroke-linecap="round"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** What the signature screen would send for the quote as it stands. */
export async function approvalOf({ account, clock }: Owner, quoteId: string): Promise<Approval> {
  const quote = await account.require('quotes', quoteId);
  const [business, issued, client] = await Promise.all([
    account.business(),
    account.get('issuedQuotes', quoteId),
    quote.clientId ? account.get('clients', quote.clientId) : null,
  ]);
  const snapshot = shownSnapshot({ quote, business, issued, client }, parisDay(clock.now));
  return {
    quoteId,
    signerName: snapshot.recipient?.name ?? 'Client',
    contentHash: contentHashOf(snapshot),
    signatureBase64: (await drawnPng()).toString('base64'),
  };
}

/** Has the quote's client sign it, through the real function. */
export const signAs = async (owner: Owner, quoteId: string, choices?: Partial<Approval>) =>
  owner.call(signQuote, { ...(await approvalOf(owner, quoteId)), ...choices });

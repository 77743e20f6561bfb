import * as logger from 'firebase-functions/logger';
import { parisDay, type Instant } from '../../../core/calendar/days';
import { imageKeys } from '../../../core/documents/frozenMedia';
import { pdfFileName } from '../../../core/documents/model';
import { renderApology, renderPublicPage } from '../../../core/documents/quote/publicPage';
import { statusOn } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import type { Locale } from '../../../core/text/locale';
import { readImages } from '../documents/files';
import { logged } from '../quotes/history';
import { printQuote } from '../quotes/print';
import type { ServerServices } from '../services';
import { Account } from '../store/account';
import { linkRef, type PublicLink } from './links';

export interface Visit {
  method: string;
  path: string;
  /** What a browser says when it loads a page that nobody is looking at yet. */
  purpose?: string;
  /** The visitor's language, for when there is no quote to take one from. */
  locale: Locale;
}

interface Answer {
  status: number;
  type: string;
  body: string | Buffer;
  fileName?: string;
}

const ROUTE = /^\/([0-9a-f]{32})(\/|\/pdf|\/seen)?$/;
const PIXEL = '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>';

const apology = (reason: 'missing' | 'unavailable', locale: Locale): Answer => ({
  status: reason === 'missing' ? 404 : 503,
  type: 'text/html',
  body: renderApology(reason, locale),
});

const recordView = (account: Account, quoteId: string, now: Instant) =>
  account.transact(async (transaction) => {
    const quote = await transaction.get('quotes', quoteId);
    // A draft's link reached its client although the mail server or the share sheet never said so.
    if (!quote || !['draft', 'sent'].includes(statusOn(quote, parisDay(now)))) return;
    const viewed: Quote = { ...quote, status: 'viewed', viewedAt: now, sentAt: quote.sentAt ?? now };
    transaction.put('quotes', logged(viewed, 'viewed', now));
  });

async function serve({ method, path, purpose, locale }: Visit, services: ServerServices): Promise<Answer> {
  const [, token, part] = ROUTE.exec(path) ?? [];
  if (!token || !['GET', 'HEAD'].includes(method)) return apology('missing', locale);
  // A prerendered page would later be shown without another request. Refused, it loads when it is opened.
  if (purpose?.includes('prerender')) return apology('unavailable', locale);
  const link = (await linkRef(services.db, token).get()).data() as PublicLink | undefined;
  if (!link) return apology('missing', locale);

  const account = new Account(services.db, link.uid);
  const isView = method === 'GET' && !purpose && (part === '/seen' || part === '/pdf');
  if (isView) await recordView(account, link.quoteId, services.now());
  if (part === '/seen') return { status: 200, type: 'image/svg+xml', body: PIXEL };

  const [quote, issued, acceptance] = await Promise.all([
    account.get('quotes', link.quoteId),
    account.get('issuedQuotes', link.quoteId),
    account.get('acceptances', link.quoteId),
  ]);
  if (!quote || !issued) return apology('missing', locale);
  const { snapshot } = acceptance ?? issued;
  const media = services.mediaOf(link.uid);

  if (part === '/pdf') {
    const { model, bytes } = await printQuote({ media, services }, snapshot, acceptance);
    return { status: 200, type: 'application/pdf', body: Buffer.from(bytes), fileName: pdfFileName(model) };
  }
  const images = await readImages(media, imageKeys(snapshot.business, acceptance?.signatureKey));
  const status = statusOn(quote, parisDay(services.now()));
  const body = renderPublicPage({ snapshot, acceptance, status }, images, part ? '.' : token);
  return { status: 200, type: 'text/html', body };
}

/** Serves `/{token}`, its `/pdf`, and the `/seen` image that records a view. */
export const answerVisit = (visit: Visit, services: ServerServices): Promise<Answer> =>
  serve(visit, services).catch((error: Error) => {
    logger.error('publicQuote failed', error.stack);
    return apology('unavailable', visit.locale);
  });

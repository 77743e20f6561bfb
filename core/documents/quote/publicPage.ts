import { parisDay } from '../../calendar/days';
import { formatLongDay } from '../../calendar/format';
import { formatMoney } from '../../money/format';
import type { Acceptance, QuoteSnapshot } from '../../records/issuedQuote';
import type { QuoteStatus } from '../../records/quote';
import type { Locale } from '../../text/locale';
import { telUrl } from '../../text/phone';
import { grandTotal } from '../amounts';
import { markup } from '../html';
import { documentName, type DocumentImages } from '../model';
import { INK, MUTED } from '../palette';
import { htmlPage, renderDocument } from '../render';
import { FONT_FACES } from '../styles/stylesheet';
import { quoteDocument } from './document';

const fr = {
  open: 'Voir le devis',
  download: 'Télécharger le PDF',
  call: 'Appeler',
  reply: 'Répondre',
  awaiting: (day: string) =>
    `Valable jusqu’au ${day}. Pour l’accepter ou poser une question, contactez-nous.`,
  accepted: (name: string, day: string) => `Ce devis a été accepté par ${name} le ${day}.`,
  expired: (day: string) =>
    `Ce devis a expiré\u00a0: il était valable jusqu’au ${day}. Contactez-nous pour l’actualiser.`,
  declined: 'Ce devis a été refusé. Contactez-nous si votre projet reprend.',
  missing: 'Ce devis est introuvable',
  missingHelp: 'Vérifiez que le lien est complet, ou demandez à votre artisan de vous le renvoyer.',
  unavailable: 'Ce devis est momentanément indisponible',
  unavailableHelp: 'Merci de réessayer dans un instant.',
};

const en: typeof fr = {
  open: 'View the quote',
  download: 'Download PDF',
  call: 'Call',
  reply: 'Reply',
  awaiting: (day) => `Valid until ${day}. To accept it or ask a question, get in touch.`,
  accepted: (name, day) => `This quote was accepted by ${name} on ${day}.`,
  expired: (day) => `This quote has expired: it was valid until ${day}. Get in touch for an up-to-date one.`,
  declined: 'This quote was declined. Get in touch if your plans change.',
  missing: 'We could not find this quote',
  missingHelp: 'Please check that the link is complete, or ask your tradesperson to send it again.',
  unavailable: 'This quote is unavailable for the moment',
  unavailableHelp: 'Please try again shortly.',
};

export const PUBLIC_WORDING: Record<Locale, typeof fr> = { fr, en };

const BAR = `
.bar { background: #141b2b; color: #f3f5f9; }
.bar > div { display: flex; flex-wrap: wrap; align-items: center; gap: 1rem 2rem; max-width: 66.14rem; margin: 0 auto; padding: 1.25rem; }
.bar small { display: block; font-size: .87rem; color: #b4bdcc; }
.bar b { font-size: 2.1rem; font-weight: 800; line-height: 1.15; letter-spacing: -.02em; }
.standing { flex: 1 1 16rem; }
.standing.accepted, .standing.expired, .standing.declined { padding: .7rem .9rem; border-radius: .7rem; font-weight: 600; background: #fcf1d2; color: #5c4100; }
.standing.accepted { background: #dcefe6; color: #03543c; }
.bar nav { display: flex; flex: 0 1 auto; flex-wrap: wrap; gap: .5rem; }
.bar a { display: grid; flex: auto; place-items: center; min-height: 48px; padding: 0 .7rem; border-radius: .75rem; background: #2b3750; color: inherit; font-size: 14px; font-weight: 600; text-decoration: none; white-space: nowrap; }
.bar a:first-child { background: #fff; color: ${INK}; }
.bar a:active { opacity: .7; }
.bar img { position: absolute; }
@media (max-width: 760px) { .bar nav, .standing { flex-basis: 100%; } }
@media print { .bar { display: none; } }`;

export interface PublicQuote {
  snapshot: QuoteSnapshot;
  acceptance: Acceptance | null;
  status: QuoteStatus;
}

function standing({ snapshot: { locale, validUntil }, acceptance, status }: PublicQuote): string {
  const words = PUBLIC_WORDING[locale];
  if (acceptance)
    return words.accepted(acceptance.signerName, formatLongDay(parisDay(acceptance.signedAt), locale));
  if (status === 'declined') return words.declined;
  return words[status === 'expired' ? 'expired' : 'awaiting'](formatLongDay(validUntil, locale));
}

/** `base` is the page's own address. Its one-pixel image is how a view is noticed without a script. */
export function renderPublicPage(quote: PublicQuote, images: DocumentImages, base: string): string {
  const { business, locale } = quote.snapshot;
  const words = PUBLIC_WORDING[locale];
  const model = quoteDocument(quote.snapshot, images, quote.acceptance);
  const total = grandTotal(quote.snapshot);
  const top = markup`<header class="bar"><div>
    <p><small>${documentName(model)} · ${total.label}</small><b>${formatMoney(total.amount, locale)}</b></p>
    <p role="status" class="standing ${quote.status}">${standing(quote)}</p>
    <nav>
      <a href="${base}/pdf" rel="nofollow">${words.download}</a>
      <a href="${telUrl(business.phone)}">${words.call}</a>
      <a href="mailto:${business.email}?subject=${encodeURIComponent(documentName(model))}">${words.reply}</a>
    </nav>
    <img src="${base}/seen" alt="" width="1" height="1">
  </div></header>`;
  return renderDocument(model, images, { frame: { top, css: BAR } });
}

const APOLOGY = `
body { display: grid; place-items: center; min-height: 90vh; margin: 0; padding: 0 24px; background: #eceae4; color: ${INK}; font: 17px/1.45 Archivo, sans-serif; text-align: center; }
main { max-width: 26em; }
h1 { font-weight: 800; line-height: 1.15; letter-spacing: -.02em; }
p { color: ${MUTED}; }`;

export function renderApology(reason: 'missing' | 'unavailable', locale: Locale): string {
  const words = PUBLIC_WORDING[locale];
  const body = markup`<main><h1>${words[reason]}</h1><p>${words[`${reason}Help`]}</p></main>`;
  return htmlPage({ locale, title: words[reason], css: FONT_FACES + APOLOGY, body });
}

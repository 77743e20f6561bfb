import { parisDay } from '../../calendar/days';
import { formatLongDay } from '../../calendar/format';
import type { Acceptance, QuoteSnapshot } from '../../records/issuedQuote';
import { joined, oneLine } from '../../text/phrases';
import { panel, paragraphs, picture } from '../blocks';
import { markup } from '../html';
import type { DocumentImages } from '../model';
import { QUOTE_WORDING } from './wording';

/** Until a client is chosen, a quote carries what a consumer is owed. */
export const isForConsumer = ({ recipient }: QuoteSnapshot): boolean => recipient?.kind !== 'business';

/** The boxes that a consumer may tick, worded alike on the phone and on paper. */
export function choicesOffered(snapshot: QuoteSnapshot) {
  const words = QUOTE_WORDING[snapshot.locale];
  const choices = [
    { name: 'earlyStartRequested', text: words.earlyStart },
    { name: 'emergencyRepair', text: words.emergency },
    { name: 'keepsReplacedParts', text: words.keepParts },
  ] as const;
  return isForConsumer(snapshot) ? choices : [];
}

const blanks = (labels: string[]) =>
  markup`<div class="signing">${labels.map((label) => markup`<span class="blank">${label}</span>`)}</div>`;

export function approvalPanels(
  snapshot: QuoteSnapshot,
  images: DocumentImages,
  acceptance: Acceptance | null,
) {
  const { business, locale } = snapshot;
  const words = QUOTE_WORDING[locale];
  const signature = (key: string | null) => picture(images, key, 'signature', words.signature);

  const choices = choicesOffered(snapshot)
    .filter(({ name }) => !acceptance || acceptance[name])
    .map(({ text }) => markup`<p class="choice"><span class="box">${acceptance && '×'}</span>${text}</p>`);
  const signing = acceptance
    ? markup`<div class="signing">
        <p><strong>${acceptance.signerName}</strong><br>${words.signedOn(formatLongDay(parisDay(acceptance.signedAt), locale))}</p>
        ${signature(acceptance.signatureKey)}
      </div>`
    : blanks([words.date, words.name, words.signature]);
  const ownSignature = signature(business.signatureKey);

  const client = panel(words.approval, [markup`<p class="fine">${words.approvalText}</p>`, choices, signing]);
  const issuer = panel(
    words.issuer,
    ownSignature ? markup`<div class="signing">${ownSignature}</div>` : blanks([words.signature]),
  );
  return markup`${client}${issuer}`;
}

export function withdrawalAnnex({ business, locale, number, title }: QuoteSnapshot) {
  const { withdrawal: words, kind } = QUOTE_WORDING[locale];
  const contact = [business.name, oneLine(business.address), business.email].filter(Boolean).join(', ');
  return markup`<section class="annex">
    <h2>${words.title}</h2>
    ${paragraphs(words.notice(contact))}
    <div class="slip">
      <h2>${words.formTitle}</h2>
      <p class="fine">${words.formHint}</p>
      ${paragraphs([words.to(contact), words.statement(joined(`${kind} ${number ?? ''}`.trim(), title))])}
      ${words.blanks.map(blanks)}
      <p class="fine">${words.footnote}</p>
    </div>
  </section>`;
}

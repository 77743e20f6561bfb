import { formatLongDay } from '../../calendar/format';
import type { QuoteSnapshot } from '../../records/issuedQuote';
import { preparedLetter } from '../letter';

interface Facts {
  number: string | null;
  issued: string;
  until: string;
}

// A first message cites no number, date or total: they are settled as it leaves, and printed under it.
const fr = {
  first: () => ({
    subject: 'Votre devis',
    body: [
      'Comme convenu, voici votre devis. Vous pouvez le consulter en ligne ou en pièce jointe.',
      'Je reste à votre disposition pour toute question.',
    ],
  }),
  revised: ({ number }: Facts) => ({
    subject: `Votre devis ${number} mis à jour`,
    body: ['Voici la nouvelle version de votre devis. Elle remplace la précédente.'],
  }),
  followUp: ({ number, issued, until }: Facts) => ({
    subject: `Suite à votre devis ${number}`,
    body: [
      `Je reviens vers vous au sujet du devis du ${issued}, valable jusqu’au ${until}. Avez-vous pu en prendre connaissance\u00a0?`,
      'Si un point est à préciser ou à ajuster, répondez à ce message ou appelez-moi.',
    ],
  }),
  signed: ({ number }: Facts) => ({
    subject: `Votre devis ${number} signé`,
    body: ['Merci pour votre confiance. Voici votre exemplaire du devis signé, à conserver.'],
  }),
};

const en: typeof fr = {
  first: () => ({
    subject: 'Your quote',
    body: [
      'As agreed, here is your quote. You can read it online or in the attachment.',
      'Let me know if you have any questions.',
    ],
  }),
  revised: ({ number }) => ({
    subject: `Your updated quote ${number}`,
    body: ['Here is the new version of your quote. It replaces the previous one.'],
  }),
  followUp: ({ number, issued, until }) => ({
    subject: `Following up on quote ${number}`,
    body: [
      `I am following up on the quote of ${issued}, which is valid until ${until}. Have you had a chance to look at it?`,
      'If anything needs explaining or adjusting, reply to this message or give me a call.',
    ],
  }),
  signed: ({ number }) => ({
    subject: `Your signed quote ${number}`,
    body: ['Thank you for your trust. Here is your copy of the signed quote, for you to keep.'],
  }),
};

export type Occasion = keyof typeof fr;

/** `email` is the client's address today, which may have been corrected since the quote was frozen. */
export function quoteLetter(snapshot: QuoteSnapshot, occasion: Occasion, email?: string) {
  const { locale, number } = snapshot;
  const issued = formatLongDay(snapshot.issueDate, locale);
  const until = formatLongDay(snapshot.validUntil, locale);
  return preparedLetter(snapshot, { fr, en }[locale][occasion]({ number, issued, until }), email);
}

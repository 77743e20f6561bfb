import { yearOf, type Day } from '../../calendar/days';
import { eurosToCents, unitsToThousandths } from '../../money/amounts';
import { blankLine, blankQuote } from '../../quotes/drafts';
import type { Business } from '../../records/business';
import { BLANK_RECIPIENT } from '../../records/client';
import { documentNumber } from '../../records/counter';
import type { QuoteSnapshot } from '../../records/issuedQuote';
import type { Locale } from '../../text/locale';
import { freshSnapshot } from './snapshot';

const WORDS = {
  fr: { business: 'Votre entreprise', client: 'Votre client', title: 'Exemple\u00a0: peinture du séjour' },
  en: { business: 'Your business', client: 'Your client', title: 'Example: living room repaint' },
};

const LINES = [
  ['service', 42, 'm²', 9, { fr: 'Préparation des murs', en: 'Wall preparation' }],
  ['service', 18, 'm²', 24, { fr: 'Plafond, deux couches', en: 'Ceiling, two coats' }],
  ['supply', 10, 'L', 14.5, { fr: 'Peinture acrylique velours', en: 'Eggshell acrylic paint' }],
  ['labour', 12, 'h', 45, { fr: 'Mise en peinture des murs', en: 'Painting the walls' }],
] as const;

/** What the branding screen previews: an example job on the user's own letterhead. */
export function sampleSnapshot(business: Business, locale: Locale, today: Day): QuoteSnapshot {
  const words = WORDS[locale];
  const quote = {
    ...blankQuote('sample', locale, 0),
    number: documentNumber('Q', yearOf(today), 1),
    title: words.title,
    recipient: { ...BLANK_RECIPIENT, name: words.client, address: '12 rue des Lilas\n69003 Lyon' },
    lines: LINES.map(([type, qty, unit, price, description]) => ({
      ...blankLine('sample', business.defaultVat),
      type,
      unit,
      description: description[locale],
      qty: unitsToThousandths(qty),
      unitPrice: eurosToCents(price),
    })),
  };
  return freshSnapshot(
    { quote, business: { ...business, name: business.name || words.business }, client: null },
    today,
  );
}

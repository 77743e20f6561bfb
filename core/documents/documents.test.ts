import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SAMPLE_BUSINESS, sampleClient, sampleLine, sampleQuote } from '../../dev/accounts/samples';
import { letterSchema } from '../api/documents';
import { renderEmail } from './email';
import { pdfFileName } from './model';
import { contrast, MUTED, paletteOf, PAPER } from './palette';
import { quoteDocument } from './quote/document';
import { quoteLetter } from './quote/letters';
import { renderPublicPage } from './quote/publicPage';
import { freshSnapshot } from './quote/snapshot';
import { renderDocument } from './render';
import { hasEnoughInk } from './signature';

const snapshotOf = (quote = {}, business = {}, client = {}) =>
  freshSnapshot(
    {
      quote: sampleQuote({ locale: 'fr', ...quote }),
      business: { ...SAMPLE_BUSINESS, ...business },
      client: sampleClient(client),
    },
    '2027-01-07',
  );

const printed = (...changes) =>
  renderDocument(quoteDocument(snapshotOf(...changes), {}), {})
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

describe('a quote', () => {
  test('carries the business, its validity, the totals and an approval block', () => {
    const text = printed({ number: 'Q-2027-0043' });
    for (const expected of [
      'Devis Q-2027-0043',
      'Julien Marchand EI',
      'SIRET 123 456 782 00010 · TVA FR11123456782',
      'Valable jusqu’au 6 février 2027',
      'Total HT 200,00 € TVA 20 % sur 200,00 € 40,00 € Total TTC 240,00 €',
      'Bon pour accord',
      'garantie décennale',
      'Règlement par virement',
    ]) {
      expect(text).toContain(expected);
    }
    expect(text).not.toContain('Brouillon');
  });

  test('is marked as a draft until it has a number', () => {
    expect(printed()).toContain('Devis Brouillon');
    expect(printed({ locale: 'en' })).toContain('Quote Draft');
  });

  test('takes a deposit from each VAT rate', () => {
    const lines = [sampleLine('Murs', 1, 1000, { vatRate: 10 }), sampleLine('Chaudière', 1, 500)];
    expect(printed({ lines, depositPercent: 30 })).toContain(
      'Total TVA 200,00 € Total TTC 1 700,00 € Acompte de 30 % 510,00 € Solde en fin de travaux 1 190,00 €',
    );
  });

  test('shows a discount between the lines and the total', () => {
    expect(printed({ discountPercent: 5 })).toContain(
      'Sous-total HT 200,00 € Remise de 5 % -10,00 € Total HT 190,00 €',
    );
  });

  test('without VAT, goes from the discount straight to one total', () => {
    expect(printed({ discountPercent: 5 }, { vatMode: 'exempt' })).toContain(
      'Sous-total 200,00 € Remise de 5 % -10,00 € Total net 190,00 €',
    );
  });

  test.each([
    ['exempt', 'TVA non applicable, art. 293 B du CGI'],
    ['reverseCharge', 'Autoliquidation'],
  ])('in %s mode has its French sentence in both languages, and no rate', (vatMode, sentence) => {
    for (const locale of ['fr', 'en']) {
      const text = printed({ locale, lines: [sampleLine('Murs', 1, 100, { vatRate: 10 })] }, { vatMode });
      expect(text).toContain(sentence);
      expect(text).not.toContain('%');
    }
  });

  test.each([
    [20, false, false],
    [10, true, false],
    [5.5, true, true],
  ])('at %s % asks only for the certifications that apply', (vatRate, housing, energy) => {
    const text = printed({ lines: [sampleLine('Murs', 1, 100, { vatRate })] });
    expect([text.includes('plus de deux ans'), text.includes('rénovation énergétique')]).toEqual([
      housing,
      energy,
    ]);
  });

  test('gives the withdrawal form and the mediator to a consumer only', () => {
    expect(printed()).toMatch(/Médiation Exemple.*Formulaire de rétractation/);
    expect(printed({}, {}, { kind: 'business' })).not.toMatch(/Médiation|rétractation/);
  });

  test('states the hourly rate with tax', () => {
    const lines = [sampleLine('Pose', 3, 45, { type: 'labour', unit: 'heures', vatRate: 10 })];
    expect(printed({ lines })).toContain('toutes taxes comprises : 49,50 €');
  });

  test('keeps what only the tradesperson should see out of its snapshot', () => {
    const line = sampleLine('Murs', 1, 1, {
      assumption: 'SECRET',
      workings: 'SECRET',
      sourceWords: 'SECRET',
    });
    const snapshot = snapshotOf(
      { lines: [line], transcript: 'SECRET', assumptions: ['SECRET'] },
      {},
      { notes: 'SECRET' },
    );
    expect(JSON.stringify(snapshot)).not.toMatch(/SECRET|priceOrigin/);
  });

  test('shows only images that are embedded', () => {
    const images = { logo_a: 'file:///logo.png', signature_a: 'data:application/pdf;base64,AAAA' };
    const snapshot = snapshotOf({}, { logoKey: 'logo_a', signatureKey: 'signature_a' });
    expect(renderDocument(quoteDocument(snapshot, images), images)).not.toContain('<img');
  });
});

test('what users type stays text in the document, the page and the email', () => {
  const typed = '</style><x>&"';
  const all = (fields) => Object.fromEntries(fields.split(' ').map((field) => [field, typed]));
  const snapshot = snapshotOf(
    {
      ...all('title siteAddress expectedStart expectedDuration wasteStatement note'),
      lines: [sampleLine(typed, 1, 1, all('unit'))],
    },
    all('name address phone email vatNo ownerName registryCity insurance mediator legalText termsText'),
    all('name company address phone registrationNo vatNo'),
  );
  const acceptance = { signerName: typed, signedAt: 0, signatureKey: 'issued_a', contentHash: '' };
  const model = quoteDocument(snapshot, {}, acceptance);
  for (const html of [
    renderDocument(model, {}),
    renderPublicPage({ snapshot, acceptance, status: 'accepted' }, {}, '.'),
    renderEmail(model, typed).html,
  ]) {
    expect(html).not.toContain('<x>');
    expect(html).toContain('&lt;/style&gt;&lt;x&gt;&amp;&quot;');
  }
});

test('text is readable with any accent', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 0xffffff }), (colour) => {
      const { accent, onAccent, accentText, tint } = paletteOf(`#${colour.toString(16).padStart(6, '0')}`);
      const ratios = [
        contrast(onAccent, accent),
        contrast(accentText, tint),
        contrast(accentText, PAPER),
        contrast(MUTED, tint),
      ];
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test.each(['first', 'revised', 'followUp', 'signed'])(
  'the %s letter is ready to send, in the quote’s language',
  (occasion) => {
    for (const [locale, greeting] of [
      ['fr', 'Bonjour Claire Fontaine,'],
      ['en', 'Hello Claire Fontaine,'],
    ]) {
      const letter = quoteLetter(
        snapshotOf({ locale, number: 'Q-2027-0001', title: 'x'.repeat(200) }),
        occasion,
      );
      expect(letterSchema.parse(letter).message).toContain(greeting);
    }
  },
);

test('a file name keeps to characters that every phone accepts', () => {
  const content = snapshotOf({ number: 'F-2027-0002' });
  expect(pdfFileName({ kind: 'Facture d’acompte', content })).toBe('Facture-acompte-F-2027-0002.pdf');
});

test('taps are not a signature, however far apart', () => {
  const [left, right] = [
    { x: 0, y: 0 },
    { x: 200, y: 20 },
  ];
  expect(hasEnoughInk([[left], [right]])).toBe(false);
  expect(hasEnoughInk([[left, right]])).toBe(true);
});

const EURO = /€|(?<![a-z])eur(?:os?)?(?![a-z])/g;
const FRENCH_BUSINESS = /siret|siren|r\.?c\.?s/;

const CODES = /(?<![a-z])(gbp|chf|usd|cad|aud|dkk|sek|nok|pln|czk|huf|tnd|xpf)(?![a-z])/g;
/** Signs, and tax numbers: OCR cannot read « £ ». */
const OTHER_MARKS: [code: string, mark: RegExp][] = [
  ['GBP', /£ ?\d|\bgb ?\d{9}\b|\bvat\D{0,12}\d{3} ?\d{3,4} ?\d{2,3}\b/g],
  ['CHF', /\bche-?\d{3}\.\d{3}/g],
  ['USD', /\$ ?\d+[.,]\d\d/g],
];

/** The currency that a folded receipt names more often than the euro, if any. */
export function foreignCurrencyIn(text: string): string | null {
  const marks = [
    ...(text.match(CODES) ?? []).map((code) => code.toUpperCase()),
    ...OTHER_MARKS.flatMap(([code, mark]) => (text.match(mark) ?? []).map(() => code)),
  ];
  const euros = (text.match(EURO) ?? []).length + (FRENCH_BUSINESS.test(text) ? 2 : 0);
  return marks.find((code) => marks.filter((other) => other === code).length > euros) ?? null;
}

import { VAT_RATES } from '../../money/amounts';
import { leadOf, type FigureReading, type Site } from './moneyFigures';
import { isA, isBreak, isFigure, says, type Term } from './term';

/** A number that could be a rate, with the nearest words that tell on either side. */
interface Candidate {
  value: number;
  isPercent: boolean;
  before: readonly Term[];
  after: readonly Term[];
  lead: Term | undefined;
  following: Term | undefined;
}

/** « pente de 10 % », « + 10 % de chutes » */
const isShareOfSomething = ({ lead, following, after }: Candidate) =>
  says(lead, 'side', 'plus') ||
  says(after[0], 'of') ||
  says(following, 'side', 'away') ||
  isA(following, 'unknown', 'thing');

const SIGNS_OF_VAT: readonly ((candidate: Candidate) => boolean)[] = [
  // « TVA à 10 »
  ({ lead }) => says(lead, 'vat'),
  // « 10 % de TVA », "5.5 VAT"
  ({ following, after, isPercent, value }) =>
    says(following, 'vat') && (isPercent || says(after[0], 'of') || value < 6),
  // « c'est de la rénovation donc 10 % »
  (candidate) => candidate.isPercent && !isShareOfSomething(candidate),
  // « TTC à 10 », "plus VAT at twenty"
  ({ lead, following, isPercent }) =>
    (says(lead, 'incVat', 'exVat') || /(VAT|TTC)$/i.test(lead?.raw ?? '')) &&
    (isPercent || !isA(following, 'thing', 'unknown', 'quality', 'number', 'action')),
  // « TVA 5,5 sur l'isolant, 10 sur le reste », « …et le reste à 10 »
  ({ before, after, following }) =>
    before.slice(-12).some((term) => isFigure(term, 'vat')) &&
    (says(before.at(-1), 'at', 'madeOf')
      ? isBreak(following) &&
        (isFigure(before.at(-2), 'price') || !before.slice(-4).some(({ figure }) => figure))
      : /^(sur|pour|on|for)$/i.test(following?.raw ?? '') && !isA(after[1], 'number')),
  // Nothing else is « tout en 5,5 ».
  ({ value, before, following }) =>
    value === 5.5 &&
    isBreak(following) &&
    says(before.at(-1), 'at', 'madeOf', 'of', 'purpose') &&
    (isFigure(before.at(-2), 'price') ||
      before.at(-1)?.raw === 'en' ||
      !before
        .slice(-3)
        .some((term) => isA(term, 'thing') || isFigure(term, 'bare', 'size', 'amount', 'count'))),
];

/** A rate of VAT, a deposit or a discount. */
export function readRate({ scalar, before, terms }: Site): FigureReading | null {
  if (scalar.unit && scalar.unit !== 'percent') return null;
  // « TVA 5 5 »
  const isSplit = scalar.value === 5 && terms[scalar.next]?.value === 5;
  const [value, next] = isSplit ? [5.5, scalar.next + 1] : [scalar.value, scalar.next];
  const after = terms.slice(next, next + 2);
  const lead = leadOf(before);
  const following = after.find((term) => !says(term, 'of'));
  const isPercent = scalar.unit === 'percent';

  for (const neighbour of says(lead, 'vat') ? [] : [lead, following]) {
    const type = (['deposit', 'discount'] as const).find((cue) => says(neighbour, cue));
    if (type && isPercent && value <= 100) return { figure: { type, value }, next };
  }
  const isVat =
    VAT_RATES.some((rate) => rate === value) &&
    SIGNS_OF_VAT.some((isSign) => isSign({ value, isPercent, before, after, lead, following }));
  return isVat ? { figure: { type: 'vat', value }, next } : null;
}

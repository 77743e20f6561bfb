import { VAT_RATES, type VatRate } from '../../money/amounts';
import type { Task } from '../jobSheet';
import { workOf } from '../priceBook/works';
import { termsOf } from './group';
import { hasIdea } from './mentions';
import type { Phrase } from './phrases';
import type { Piece } from './sharing';
import { figuresOf, isA, isFigure, says, type Term } from './term';

export interface VatRates {
  forJob: VatRate | null;
  byPiece: Map<Piece, VatRate>;
}

const rateOf = ({ figure }: Term) => VAT_RATES.find((rate) => rate === figure?.value) ?? 20;

/** Tells a rate for the whole job from those said for one task: « TVA 5,5 sur l'isolation ». */
export function readVatRates(phrases: readonly Phrase[], pieces: readonly Piece[]): VatRates {
  const rates: VatRates = { forJob: null, byPiece: new Map() };
  const differ =
    new Set(phrases.flatMap(({ terms }) => figuresOf(terms, 'vat').map(({ value }) => value))).size > 1;
  const owners = new Map(
    pieces.flatMap((piece) => termsOf(piece.group).map((term) => [term, piece] as const)),
  );

  for (const { terms, opening } of phrases) {
    terms.forEach((term, index) => {
      if (!isFigure(term, 'vat')) return;
      const target = says(terms[index + 1], 'locative') ? terms.slice(index + 2, index + 6) : [];
      const ideas = target
        .filter((word) => isA(word, 'thing', 'action'))
        .flatMap((word) => word.ideas.slice(0, 1));
      const named = ideas.length > 0 ? pieces.filter(({ group }) => hasIdea(group.mentions, ...ideas)) : [];
      const owner = owners.get(term);
      const isLocal =
        owner &&
        target.length === 0 &&
        (differ || (opening.some(({ raw }) => raw === '(') && owner !== pieces.at(-1)));
      for (const piece of isLocal ? [owner] : named) rates.byPiece.set(piece, rateOf(term));
      if (!isLocal && named.length === 0) rates.forJob = rateOf(term);
    });
  }
  // « Isolation et placo, TVA 5,5 »: a rate closes its sentence.
  for (let index = pieces.length - 2; differ && rates.forJob === null && index >= 0; index--) {
    const piece = pieces[index];
    const next = pieces[index + 1];
    const rate = next && rates.byPiece.get(next);
    if (
      piece &&
      rate !== undefined &&
      !rates.byPiece.has(piece) &&
      piece.group.lead.sentence === next?.group.lead.sentence
    )
      rates.byPiece.set(piece, rate);
  }
  return rates;
}

/** « TVA à 20 sur le matériel et 10 sur la pose »: supply and fitting part, each at its own rate. */
export function withRatesByShare(tasks: Task[], phrases: readonly Phrase[]): Task[] {
  const rateOn = (isShare: (term: Term) => boolean) =>
    phrases
      .flatMap(({ terms }) =>
        terms.filter(
          (term, at) =>
            isFigure(term, 'vat') &&
            says(terms[at + 1], 'locative') &&
            terms.slice(at + 2, at + 4).some(isShare),
        ),
      )
      .map(rateOf)[0];
  const supplyOnly = rateOn((term) => says(term, 'materials') || term.ideas.includes('supply'));
  const fitOnly = rateOn((term) => says(term, 'labour') || term.ideas.includes('fit'));
  if (supplyOnly === undefined || fitOnly === undefined) return tasks;
  return tasks.flatMap((task): Task[] => {
    if (task.scope !== 'supplyAndFit') return [{ ...task, vatRate: { supplyOnly, fitOnly }[task.scope] }];
    if (task.price || task.isPart || !workOf(task.workKey)?.product) return [task];
    return [
      { ...task, scope: 'fitOnly', vatRate: fitOnly },
      { ...task, scope: 'supplyOnly', vatRate: supplyOnly },
    ];
  });
}

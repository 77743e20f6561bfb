import type { VatRate } from '../../money/amounts';
import type { Locale } from '../../text/locale';
import { blankTask, type Task } from '../jobSheet';
import { spanOf } from '../language/tokens';
import { shortName, uncapitalise } from '../priceBook/wording';
import { quantityOf } from '../pricing/quantity';
import { fromFloorArea, onChosenWalls } from './floorArea';
import { surfaceIn, termsOf, workIn, type Group } from './group';
import { isQuantified, readMeasures } from './measures';
import { actionsIn, articleIn, hasIdea, thingsIn } from './mentions';
import { detailsOf, placeOf, sourceOf } from './ownWords';
import { tidyWording } from './tidyWording';
import { startOf } from './phrases';
import type { Piece } from './sharing';
import { isA, says } from './term';

/** What holds for the whole of one text. `language` is the text's, and `locale` the quote's. */
export interface Setting {
  text: string;
  language: Locale;
  locale: Locale;
  vatRates: ReadonlyMap<Piece, VatRate>;
}

function measuresOf(
  { group, work, measures, isFloorArea }: Piece,
  locale: Locale,
): Pick<Task, 'measures' | 'assumption'> {
  // Priming or stripping is worked out for walls, unless it is a ceiling's.
  const ceiling =
    work?.shape === 'walls' && surfaceIn(group) === 'ceiling' ? quantityOf(measures, 'm2') : null;
  if (ceiling) return { measures: [{ value: ceiling.value, unit: 'm2', times: 1 }], assumption: '' };
  if (work?.shape !== 'walls' && work?.shape !== 'perimeter') return { measures, assumption: '' };
  const room = isFloorArea ? fromFloorArea(measures, locale) : { measures, assumption: '' };
  return work.shape === 'walls' ? onChosenWalls(room, termsOf(group), locale) : room;
}

const pieceOf = (group: Group, whole: Piece): Piece => ({
  ...whole,
  group,
  work: workIn(group),
  measuredIn: group.phrases,
  ...readMeasures(group.phrases, workIn(group), group.mentions),
});

/** « un compteur par logement », "on every radiator", "a switch to each one" */
const isForEach = ({ lead: { terms } }: Group) =>
  terms.some(
    (term, index) =>
      says(term, 'forEach') &&
      term.raw !== '/' &&
      (/^(par|per)$/.test(term.raw) ? isA(terms[index + 1], 'place') : index < terms.length - 1),
  );

/** « des prises » */
function isSeveral({ lead, mentions, match }: Group): boolean {
  const name = thingsIn(mentions)[0] ?? match?.used.find(({ kind }) => kind === 'quality');
  const isWhole = name !== undefined && match?.used.some(({ idea }) => idea === match.work.partOf) === true;
  return isWhole || says(articleIn(lead), 'several') || name?.term.plural === true;
}

/** A piece of work as a task, before who supplies it and at what price. */
export function describeTask(piece: Piece, { text, language, locale, vatRates }: Setting): Task {
  const { group, work, scene } = piece;
  const nameOf = (other: Piece) =>
    uncapitalise(
      other.work && !other.group.inOwnWords
        ? shortName(other.work, locale)
        : tidyWording(other, text, language),
    );
  const groups = [group, ...group.includes];
  const sources = [
    ...(scene?.phrases.filter((phrase) => piece.measuredIn.includes(phrase)) ?? []),
    ...groups.flatMap(({ phrases }) => phrases),
  ].sort((a, b) => startOf(a) - startOf(b));
  return {
    ...blankTask(),
    ...measuresOf(piece, locale),
    workKey: work?.key ?? null,
    wording: work && !group.inOwnWords ? '' : tidyWording(piece, text, language),
    details: work ? detailsOf(piece, language, locale) : '',
    includes: group.includes.map((other) => nameOf(pieceOf(other, piece))),
    place: work ? placeOf(piece.places, language, locale) : '',
    replaces:
      hasIdea(group.mentions, 'replace') ||
      group.phrases.some(({ mentions }) => hasIdea(actionsIn(mentions), 'replace', 'remove')),
    isSeveral: isSeveral(group),
    isUncounted: isForEach(group),
    vatRate: vatRates.get(piece) ?? null,
    namedAt: groups.flatMap(({ lead }) =>
      lead.mentions
        .filter(({ role, kind }) => role === 'main' && kind !== 'cue' && kind !== 'place')
        .map(({ term }) => spanOf([term])),
    ),
    saidAt: groups.flatMap(({ phrases }) => phrases.map(({ terms }) => spanOf(terms))),
    phrases: sources,
    sourceWords: sourceOf(sources, text),
  };
}

export function describeParts(piece: Piece, whole: Task, setting: Setting): Task[] {
  return piece.group.parts.map((group) => {
    const part = pieceOf(group, piece);
    return {
      ...describeTask(part, setting),
      isPart: true,
      ...(!isQuantified(part) && { measures: whole.measures }),
    };
  });
}

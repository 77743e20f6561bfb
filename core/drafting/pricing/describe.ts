import { fold } from '../../text/search';
import { exactMatch } from '../language/lexicon';
import { tokenize } from '../language/tokens';
import { phrasing } from '../phrasing';
import { shortName, workWording, type Operation } from '../priceBook/wording';
import { isSiteCost, type Work } from '../priceBook/works';
import { patternsOf } from '../priceBook/patterns';
import { spellFigure } from '../reading/figures';

import type { Costing } from './line';
import { statedSize } from './productSize';

/** Enough of a word to find its plural or its adjective: « électricité » in « électrique ». */
const stemOf = (word: string) =>
  /\d/.test(word) ? word : word.slice(0, Math.max(4, Math.min(7, word.length - 2)));

/** Beside "wood flooring", "oak flooring" adds only "oak". */
function withoutSharedNoun(detail: string, wording: string): string {
  const [, kind, noun] = /^(\p{L}{3,}) (\p{L}{4,})$/u.exec(detail) ?? [];
  return kind && / of /.test(wording) && wording.split(', ')[0]?.endsWith(` ${noun}`) ? kind : detail;
}

/** Adds in brackets the details that a wording doesn't already give. */
export function withDetails(wording: string, details: string): string {
  const said = fold(wording);
  const isNew = (detail: string) =>
    fold(detail)
      .split(/[\s'-]+/)
      .some((word) => (word.length > 2 || /\d/.test(word)) && !said.includes(stemOf(word)));
  const added = details
    .split(', ')
    .filter(isNew)
    .map((detail) => withoutSharedNoun(detail, wording));
  if (added.length === 0) return wording;
  return wording.endsWith(')')
    ? `${wording.slice(0, -1)}, ${added.join(', ')})`
    : `${wording} (${added.join(', ')})`;
}

export const withPlace = (wording: string, place: string): string =>
  place && !fold(wording).includes(fold(place)) ? `${wording} – ${place}` : wording;

/** « prise triphasée » in place of « appareillage électrique spécial » */
export function asNamed(work: Work, { task, locale }: Costing): Work {
  if (!work.family) return work;
  const members = patternsOf(work)[0]?.[0]?.ideas ?? [];
  const name = task.details
    .split(', ')
    .find((detail) =>
      exactMatch(tokenize(detail, locale), 0, locale)?.senses.some(({ ideas: [idea = ''] }) =>
        members.includes(idea),
      ),
    );
  return name ? { ...work, [locale]: work[locale].replace(shortName(work, locale), () => name) } : work;
}

/** The description of a task's main line. */
export function describe(costing: Costing, operation: Operation): string {
  const { task, work, locale } = costing;
  const text = phrasing(locale);
  const [usualSize, sizeUnit] = work?.size ?? [];
  const size =
    usualSize && sizeUnit && !statedSize(costing) && !task.price
      ? spellFigure({ type: 'rating', value: usualSize, unit: sizeUnit }, locale)
      : '';
  const listed = work && workWording(asNamed(work, costing), operation, locale);
  // What else the price includes matters more than the price book's small print.
  const wording =
    task.wording ||
    (task.includes.length > 0 ? listed?.split(', ')[0] : listed) ||
    task.sourceWords ||
    text.otherWork;
  const includes =
    task.includes.length > 0
      ? (isSiteCost(work) ? text.listing : text.including)([...new Set(task.includes)].join(', '))
      : '';
  return withPlace(withDetails(wording, `${size}, ${task.details}`) + includes, task.place);
}

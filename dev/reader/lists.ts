// Plain lists are what users say most, and the corpus's descriptions are mostly harder. These are made from its parts.
import { append } from '../../core/drafting/lazy';
import type { Locale } from '../../core/text/locale';
import { pick, random } from './chance';

const SIGNS = [', ', ', ', ' + ', '. ', '\\n', '\\n- ', ' / ', ' ', ' '];
const JOINS: Record<Locale, string[]> = {
  fr: [...SIGNS, ' ; ', ' et ', ' et ', ' puis ', ' ensuite ', ' et euh ', ' et aussi '],
  en: [...SIGNS, '; ', ' and ', ' and ', ' then ', ' also ', ' and um ', ' plus '],
};
const LONGEST_PART = 75;
// A name with its head, and perhaps a quantity before or after it and a price.
const TASK =
  /(?:\{[^{}]+>\d\} (?:de |of )?|\b(?:une?|an?) )?\[(\d) [^[\]]*\^[^[\]]*\](?: (?:à |at |@ )?\{[^{}]+>\d\}){0,2}/g;

interface Part {
  marked: string;
  task: string;
}

/** The tasks of a labelled line that are said in one short stretch, renumbered 1. */
function partsOf(line: string): Part[] {
  const [text = '', labels = ''] = line.slice(3).split(/ ## | @@/);
  const tasks = labels.split('; ');
  if (tasks.length === 1 && labels.startsWith('1 ') && text.length < LONGEST_PART && !/:|vat/.test(text))
    return [{ marked: text, task: labels.slice(2) }];
  return [...text.matchAll(TASK)].flatMap(([marked, id]) => {
    const task = tasks.find((entry) => entry.startsWith(`${id} `))?.slice(2) ?? 'same';
    const isAlsoElsewhere = new RegExp(`(\\[!?|>)[\\d,]*\\b${id}\\b`).test(text.replace(marked, ''));
    const isWhole =
      !isAlsoElsewhere && !/same|fit|supply|extra/.test(task) && !new RegExp(`>(?!${id}\\})`).test(marked);
    return isWhole ? { marked: marked.replace(/([[>])\d/g, (_, sign: string) => `${sign}1`), task } : [];
  });
}

/** Labelled lines of one to four unrelated tasks. */
export function listsFrom(lines: readonly string[], count: number): string[] {
  const parts = new Map<string, Part[]>();
  for (const line of lines) for (const part of partsOf(line)) append(parts, line.slice(0, 2), part);
  return Array.from({ length: count }, () => {
    const language = random() < 0.6 ? 'fr' : 'en';
    const chosen = Array.from({ length: 1 + Math.floor(4 * random()) }).flatMap(
      () => pick(parts.get(language) ?? []) ?? [],
    );
    const join = pick(JOINS[language]);
    const text = chosen.map(({ marked }, at) => {
      const before = at === 0 ? '' : random() < 0.75 ? join : pick(JOINS[language]);
      return before + marked.replace(/(\[[@!]?|>)1/g, (_, sign: string) => sign + (at + 1));
    });
    return `${language} ${text.join('')} ## ${chosen.map(({ task }, at) => `${at + 1} ${task}`).join('; ')}`;
  });
}

// Parses one line of the corpus. docs/corpus-labels.md gives the format.
import { readFileSync } from 'node:fs';
import type { Span } from '../../core/drafting/language/tokens';
import { workOf } from '../../core/drafting/priceBook/works';
import { UNITS, type Unit } from '../../core/drafting/units';
import type { LineType } from '../../core/records/catalogItem';
import type { Locale } from '../../core/text/locale';

export interface Mark extends Span {
  role: string;
  tasks: number[];
  value?: number;
  includesVat?: boolean;
  /** What misheard words stand for. */
  meant?: string;
}

export interface LabelledTask {
  id: number;
  /** Where its head word starts. */
  head: number;
  key: string | null;
  inOwnWords: boolean;
  repeats: number[];
  quantity: number | null;
  unit: Unit | null;
  flags: string[];
}

export interface LabelledItem {
  name: string;
  type: LineType;
  unit: string;
  euros: number;
  key: string | null;
  removes: boolean;
  tasks: number[];
}

export interface Labelled {
  language: Locale;
  text: string;
  marks: Mark[];
  tasks: LabelledTask[];
  items: LabelledItem[];
}

const WORD_ROLES: Record<string, string> = { '': 'name', '@': 'place', '!': 'theirs', '-': 'excluded' };
const FOR_WHOLE_JOB = ['vat', 'deposit', 'discount'];
const FIGURE_ROLES = new Set([
  ...UNITS.flatMap((unit) => (unit === 'lot' ? '€lot' : [unit, `€${unit}`])),
  ...'L W H floor x -m2 -m -u -L -W -H -door -window'.split(' '),
  ...FOR_WHOLE_JOB,
]);
const FLAGS = ['replace', 'remove', 'fit', 'supply', 'extra'];
const PIECE = /\[([@!-]?)([\d,]*) |\{([^{}|[\]]+)\|([^{}|]+)\}|[^[\]{}|^]+|./g;

function check(condition: unknown, fault: string): asserts condition {
  if (!condition) throw new Error(fault);
}

const idsIn = (list = '') => list.match(/\d+/g)?.map(Number) ?? [];

function figureMark(label: string): Omit<Mark, keyof Span> {
  if (label === 'old') return { role: 'old', tasks: [] };
  if (label.startsWith('=')) return { role: 'misheard', tasks: [], meant: label.slice(1) };
  const [, value, role = '', tax, tasks] = /^([\d.]+) ([^ >]+)( ttc)?(?:>([\d,]+))?$/.exec(label) ?? [];
  check(FIGURE_ROLES.has(role), `bad figure label "${label}"`);
  check(tasks ?? FOR_WHOLE_JOB.includes(role), `"${label}" lists no task`);
  return { role, value: Number(value), includesVat: !!tax, tasks: idsIn(tasks) };
}

function readMarks(marked: string) {
  const marks: Mark[] = [];
  const heads = new Map<number, number>();
  let text = '';
  let open: Mark | undefined;
  const tidied = marked.replaceAll('\\n', '\n').replaceAll('{^', '^{');
  for (const [piece, sign, ids, words, label] of tidied.matchAll(PIECE)) {
    const start = text.length;
    if (sign !== undefined) {
      check(!open, 'square marks nest');
      open = { role: WORD_ROLES[sign] ?? '', tasks: idsIn(ids), start, end: start };
    } else if (piece === ']') {
      check(open, 'stray ]');
      marks.push({ ...open, end: start });
      open = undefined;
    } else if (piece === '^') {
      const id = open?.tasks.find((task) => !heads.has(task));
      check(id, 'a ^ stands outside its mark, or a task has two');
      heads.set(id, start);
    } else if (words && label) {
      text += words.replace('^', '');
      marks.push({ ...figureMark(label), start, end: text.length });
    } else {
      check(!/^[[{}|]/.test(piece), `stray ${piece}`);
      text += piece;
    }
  }
  check(!open, 'unclosed [');
  return { text, marks, heads };
}

function keyIn(label: string): string | null {
  if (/^(\?|same:)/.test(label)) return null;
  const key = label.replace('~', '');
  check(workOf(key), `no work ${key}`);
  return key;
}

function readTask(entry: string, heads: ReadonlyMap<number, number>): LabelledTask {
  const [id, label = '', ...rest] = entry.trim().split(/ +/);
  const repeats = label.startsWith('same:') ? idsIn(label) : [];
  const [, quantity, unitName] = /^([\d.]+|\?)(\w+)$/.exec(rest[0] ?? '') ?? [];
  const unit = UNITS.find((name) => name === unitName) ?? null;
  const [head, flags] = [heads.get(Number(id)), rest.slice(unit ? 1 : 0)];
  check(head !== undefined, `task ${id} has no ^`);
  check((unit ?? repeats.length > 0) && flags.every((flag) => FLAGS.includes(flag)), `bad task "${entry}"`);
  return {
    id: Number(id),
    head,
    key: keyIn(label),
    inOwnWords: /^[~?]/.test(label),
    repeats,
    quantity: Number(quantity) || null,
    unit,
    flags,
  };
}

function readItem(entry: string): LabelledItem {
  const [name = '', type, unit = '', euros, work = '', tasks] = entry.trim().split('|');
  const [label = '', flag] = work.split(' ');
  check((type === 'labour' || type === 'supply' || type === 'service') && tasks, `bad item "${entry}"`);
  return {
    name,
    type,
    unit,
    euros: Number(euros),
    key: keyIn(label),
    removes: flag === 'remove',
    tasks: idsIn(tasks),
  };
}

export function parseLabelled(line: string): Labelled {
  const [, language, marked = '', labels = ''] = /^(\w\w) (.*) ##(.*)$/.exec(line) ?? [];
  check(language === 'fr' || language === 'en', 'no language, or no ##');
  const { text, marks, heads } = readMarks(marked);
  const [entries = '', ...listed] = labels.split('@@');
  const tasks = entries
    .split(';')
    .filter((entry) => entry.trim())
    .map((entry) => readTask(entry, heads));
  const items = listed.map(readItem);
  const unlisted = [...marks, ...items]
    .flatMap((mark) => mark.tasks)
    .find((id) => !tasks.some((task) => task.id === id));
  check(unlisted === undefined, `task ${unlisted} is not listed`);
  return { language, text, marks, tasks, items };
}

export const linesOf = (files: readonly string[]): string[] =>
  files.flatMap((file) => readFileSync(file, 'utf8').trim().split('\n'));

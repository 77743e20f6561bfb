/**
 * French spellings, then English ones, each separated by `|`. Plurals and conjugations are derived.
 * In `laine de verre≈ldv`, the second is understood and the first is printed.
 */
export type Spellings = readonly [fr: string, en: string];

/** Spellings by idea. A key of several ideas is for words that say them all: `'remove wallpaper'`. */
export type Words = Readonly<Record<string, Spellings>>;

export interface Vocabulary {
  /** Verbs, in the infinitive, and the nouns of actions. */
  actions?: Words;
  things?: Words;
  /** Materials, finishes and variants. They are printed on the line. */
  qualities?: Words;
  /** What helps to choose the work but is not printed: « bouché », « extérieur ». */
  states?: Words;
}

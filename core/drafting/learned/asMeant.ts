import type { Locale } from '../../text/locale';
import { soundingLike } from '../language/nearWords';
import { joinSounds, soundOf } from '../language/sounds';
import { spanOf } from '../language/tokens';
import { LONGEST_MISHEARING } from '../reading/mishearing';
import { altered, type Term } from '../reading/term';
import { aptness, topicsIn, type Topic } from '../reading/topic';
import { runsOf, type Word } from './words';

// What one degree of aptness to the topic makes up for, as a share of the sounds.
const WORTH_OF_TOPIC = 0.1;

function meantBy(run: readonly Word[], heard: Term, topic: Topic, language: Locale): Term {
  const sound = joinSounds(run.map(({ raw }) => soundOf(raw, language)));
  const [best] = soundingLike(sound, language)
    .filter(({ senses }) => run.every(({ term }) => term.senses !== senses))
    .map(({ senses, slips }) => ({ senses, merit: WORTH_OF_TOPIC * aptness(senses, topic) - slips }))
    .sort((a, b) => b.merit - a.merit);
  const [sense] = best?.senses ?? [];
  const span = { ...spanOf(run), raw: run.map(({ raw }) => raw).join(' ') };
  if (!best || !sense) return altered(heard, { ...span, kind: 'everyday' });
  const { kind, ideas, spelling } = sense;
  return altered(heard, {
    ...span,
    kind,
    ideas,
    spelling,
    raw: spelling,
    senses: best.senses,
    isGuessed: true,
  });
}

/** Gives the words that the network takes for misheard the trade term that they sound most like. */
export function asMeant(
  words: readonly Word[],
  isMisheard: (word: Word) => boolean,
  language: Locale,
): Word[] {
  const topicAt = topicsIn(words, language);
  const meant = [...words];
  for (const run of runsOf(words.filter(isMisheard))) {
    const [first] = run;
    if (!first) continue;
    const guess = run.find(({ term }) => term.isGuessed)?.term;
    if (guess) {
      const term = altered(guess, { raw: guess.spelling });
      for (const word of words.slice(
        Math.max(0, first.index - LONGEST_MISHEARING),
        first.index + run.length + LONGEST_MISHEARING,
      ))
        if (word.term === guess) meant[word.index] = { ...word, term };
      continue;
    }
    const term = meantBy(run, first.term, topicAt(first.index, run.length), language);
    for (const word of run) meant[word.index] = { ...word, term };
  }
  return meant;
}

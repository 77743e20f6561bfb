import { fold } from '../../text/search';
import type { Task } from '../jobSheet';
import { isSiteCost, workOf } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';

// People speak of counting or measuring, and give no figure, only when they have not done it yet.
const OF_COUNTING =
  /\b(combien|le nombre|la liste|inventaire|pas (encore )?comptee?s?\b|how many|the number|head ?count|(think|forgot|need|have) to count|loads of them|(not|\w+n't) counted)/;
const OF_MEASURING =
  /\b(mesur|cotes\b|dimensions|relever?\b|a (confirmer|definir|voir)|measur|sizes\b|how (big|long|far)|what size|no idea|couldn't (tell|say)|laser|inconnu|sais pas|tb[cd]\b)/;
const ONE_FOR_EACH = /\b(une?|one) (par|per|dans chaque|in each|in every) \p{L}{4}/iu;

/** « Je sais pas combien il y en a »: the user's own doubt makes the quantity worth asking. */
export function withAdmittedDoubts(tasks: readonly Task[], text: string): Task[] {
  const words = fold(text).replaceAll('’', "'");
  const isUncounted = OF_COUNTING.test(words) && tasks.every(({ measures }) => measures.length === 0);
  const isUnmeasured = isUncounted || OF_MEASURING.test(words);
  return tasks.map((task) => {
    const work = workOf(task.workKey);
    if (ONE_FOR_EACH.test(task.sourceWords) && quantityOf(task.measures, 'u')?.value === 1)
      return { ...task, measures: [], isUncounted: true };
    return !isSiteCost(work) && (work && !task.isSeveral ? isUncounted : isUnmeasured)
      ? { ...task, isUncounted: true }
      : task;
  });
}

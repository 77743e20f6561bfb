import { fold } from '../../text/search';
import { blankTask, type JobDescription, type JobSheet, type Task } from '../jobSheet';
import { phrasing } from '../phrasing';
import { workOf } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { shorten } from './ownWords';
import { applyPhotoText } from './photoText';

type Topic = 'condition' | 'access';

const DENIAL = /\b(pas|not|no|aucune?|sans|rien)\b/;
// « pas en bon état » denies the good, and not the trouble.
const NOT_GOOD =
  /\b(pas|not) (?:\w+ ){0,2}?(bon|bonne|beau|sain|terrible|top|facile|simple|accessible|good|great|sound|easy)\b/;
const WORN = /repris|quelques|peu|leger|moyen|fissur|trou|some|few|bit|slight|fair|crack|hole|repair|worn/;
const DAMAGED = /abim|mauvais|degrad|pourri|irregul|damag|bad|poor|rough|rotten|uneven/;
const HIGH = /haut|echaf|nacelle|height|high|scaffold|tower/;
const AWKWARD = /diffic|etroit|exigu|encombr|compliq|awkward|tight|narrow|hard|cramped/;

/** The surfaces whose price assumes that they are sound. */
const finishesIn = (tasks: readonly Task[]) =>
  tasks.filter(({ workKey, scope, isPart }) => {
    const work = workOf(workKey);
    const preparation = Object.values(work?.trade.preparation ?? {});
    return (
      !isPart &&
      work?.unit === 'm2' &&
      (work.product ?? work.supplies) &&
      scope !== 'supplyOnly' &&
      preparation.length > 0 &&
      !tasks.some((task) => preparation.includes(task.workKey ?? ''))
    );
  });

/** A task's area as a plain figure, since the work that prepares it may read dimensions another way. */
function areaOf({ measures, workKey }: Task): Task['measures'] {
  const area = quantityOf(measures, 'm2', workOf(workKey)?.shape);
  return area ? [{ value: area.value, unit: 'm2', times: 1 }] : [];
}

function extraWork(topic: Topic, answer: string, tasks: readonly Task[]): Task[] {
  const said = fold(answer);
  const extra = (workKey: string | undefined): Task => ({
    ...blankTask(),
    workKey: workKey ?? null,
    sourceWords: answer,
  });
  if (DENIAL.test(said.replace(NOT_GOOD, ''))) return [];
  if (topic === 'access')
    return HIGH.test(said)
      ? [extra('site.tower')]
      : AWKWARD.test(said) || NOT_GOOD.test(said)
        ? [extra('site.difficultAccess')]
        : [];
  const state =
    WORN.test(said) && !/tres|badly|very/.test(said)
      ? 'worn'
      : DAMAGED.test(said) || NOT_GOOD.test(said) || WORN.test(said)
        ? 'damaged'
        : null;
  if (!state) return [];
  const surfaces = new Map(
    finishesIn(tasks).map((task) => [
      JSON.stringify([task.measures, task.place, workOf(task.workKey)?.shape]),
      task,
    ]),
  );
  return [...surfaces.values()].map((task) => ({
    ...extra(workOf(task.workKey)?.trade.preparation?.[state]),
    place: task.place,
    measures: areaOf(task),
  }));
}

/** The reader cannot see a scene. It uses a photo's text, or asks the user what the photo shows. */
export function applyPhotos(sheet: JobSheet, { photos, answers, locale }: JobDescription): JobSheet {
  const text = phrasing(locale);
  const result = { ...sheet, questions: [...sheet.questions], photoFindings: [...sheet.photoFindings] };
  const note = (photoKey: string, finding: string) =>
    result.photoFindings.push({ photoKey, text: shorten(finding, 300) });

  const scenes = photos.filter(({ key, text: printed }) => {
    const { tasks, findings } = applyPhotoText(result.tasks, printed, locale);
    result.tasks = tasks;
    for (const finding of findings.slice(0, 8)) note(key, finding);
    return findings.length === 0;
  });
  const topics: Topic[] = finishesIn(result.tasks).length > 0 ? ['condition', 'access'] : ['access'];
  scenes.forEach(({ key }, index) => {
    const topic = topics[index];
    const id = `photo:${topic}`;
    const answer = answers.findLast(({ questionId }) => questionId === id)?.answer;
    note(key, answer ? text.foundAnswer(answer) : text.foundNothing);
    if (!topic) return;
    if (answer) result.tasks = [...result.tasks, ...extraWork(topic, answer, result.tasks)];
    else if (topic === 'condition')
      result.questions.push({ id, text: text.askCondition, likelyAnswers: text.conditions, photoKey: key });
    else result.questions.push({ id, text: text.askAccess, likelyAnswers: text.accesses, photoKey: key });
  });
  return result;
}

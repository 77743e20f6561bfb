import { hash } from 'node:crypto';
import {
  blankSheet,
  blankTask,
  type JobDescription,
  type JobSheet,
  type StoredSheet,
  type Measure,
  type Task,
} from '../../../../core/drafting/jobSheet';
import { listWorks } from '../../../../core/drafting/priceList';
import type { CatalogItem } from '../../../../core/records/catalogItem';
import { fold } from '../../../../core/text/search';
import { evidenceIn, type Evidence } from './evidence';
import type { ModelReply } from './replySchema';

type ReplyTask = ModelReply['tasks'][number];

interface Sources {
  description: JobDescription;
  /** The catalogue items that the prompt numbered. */
  offered: readonly CatalogItem[];
  earlier: StoredSheet | null;
}

function toMeasures({ value, unit, length, width, height, times }: ReplyTask['measures'][number]): Measure[] {
  if (length) return [{ length, width: width || null, height: height || null, times: times || 1 }];
  return value ? [{ value, unit: unit ?? 'u', times: times || 1 }] : [];
}

function toTask(
  reply: ReplyTask,
  workKeys: Set<string>,
  evidence: Evidence,
  { offered, earlier }: Sources,
): Task {
  const { catalogueItem, measures, price, ...task } = reply;
  const workKey = task.workKey !== null && workKeys.has(task.workKey) ? task.workKey : null;
  // A stated price beats the catalogue, so a figure that the user never said is only an estimate.
  const stated = price && evidence.numbers.has(price.euros) ? price : null;
  const asReadBefore = earlier?.tasks.find(
    (other) =>
      other.workKey === workKey && other.scope === task.scope && other.sourceWords === task.sourceWords,
  );
  return {
    ...blankTask(),
    ...task,
    workKey,
    catalogItemId: (catalogueItem && offered[catalogueItem - 1]?.id) || null,
    wording: workKey ? '' : task.wording,
    measures: measures.flatMap(toMeasures),
    price: stated ?? asReadBefore?.price ?? null,
    estimate: task.estimate || null,
    vatRate: evidence.ifSaid(task.vatRate),
  };
}

function toClient(name: string, { words, client }: Evidence): JobSheet['client'] {
  if (client?.id) return client;
  return name && fold(words).includes(fold(name)) ? { id: null, name } : client;
}

/** Keeps of a valid reply what holds up against the job, the price book and the catalogue. */
export function toJobSheet(reply: ModelReply, sources: Sources): JobSheet {
  const { locale, photos } = sources.description;
  const workKeys = new Set(listWorks(locale).map(({ key }) => key));
  const evidence = evidenceIn(sources.description);
  const keyOf = (photo: number | null) => (photo && photos[photo - 1]?.key) || null;

  return {
    ...blankSheet(),
    title: reply.title.trim(),
    tasks: reply.tasks.map((task) => toTask(task, workKeys, evidence, sources)),
    exclusions: reply.exclusions,
    vatRate: evidence.ifSaid(reply.vatRate),
    client: toClient(reply.clientName.trim(), evidence),
    siteAddress: reply.siteAddress.trim(),
    depositPercent: evidence.ifSaid(reply.depositPercent),
    discountPercent: evidence.ifSaid(reply.discountPercent),
    questions: reply.questions.map(({ text, likelyAnswers, photo }) => ({
      id: `model:${hash('sha1', fold(text))}`,
      text,
      likelyAnswers,
      photoKey: keyOf(photo),
    })),
    photoFindings: reply.photoFindings.flatMap(({ photo, text }) => {
      const photoKey = keyOf(photo);
      return photoKey ? [{ photoKey, text }] : [];
    }),
  };
}

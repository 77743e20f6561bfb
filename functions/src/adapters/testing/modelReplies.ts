import type { ModelReply } from '../model/replySchema';
import { json } from './localServer';

type ReplyTask = ModelReply['tasks'][number];

/** 20 m² of work that the price book does not know, which the model puts at €40. */
export const modelTask = (fields?: Partial<ReplyTask>): ReplyTask => ({
  sourceWords: 'gild 20 m² of dome',
  workKey: null,
  catalogueItem: null,
  wording: 'Dome gilding',
  details: '',
  place: '',
  scope: 'supplyAndFit',
  replaces: false,
  isSeveral: false,
  includes: [],
  measures: [{ value: 20, unit: 'm2', length: null, width: null, height: null, times: 1 }],
  price: null,
  estimate: 40,
  vatRate: null,
  assumption: '',
  ...fields,
});

export const modelReply = (fields?: Partial<ModelReply>): ModelReply => ({
  tasks: [modelTask()],
  title: 'Gilding',
  exclusions: [],
  vatRate: null,
  clientName: '',
  siteAddress: '',
  depositPercent: null,
  discountPercent: null,
  questions: [],
  photoFindings: [],
  ...fields,
});

export const completion = (content: unknown, ending = 'stop') =>
  json({ choices: [{ finish_reason: ending, message: { role: 'assistant', content } }] });

export const says = (fields?: Partial<ModelReply>) => completion(JSON.stringify(modelReply(fields)));

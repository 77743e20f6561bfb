import { readJob } from '../../../core/drafting/readJob';
import type { InferenceServer } from '../adapters/inferenceServer';
import { createModelReader } from '../adapters/model/modelReader';
import { readerNetwork } from '../adapters/readerNetwork';
import { createTranscriber } from '../adapters/speech/transcriber';
import type { DraftingServices, JobReader } from './services';

type Settings = Record<string, string | undefined>;

const builtInReader: JobReader = {
  seesPhotos: false,
  read: (description) => readJob(description, readerNetwork),
};

function serverIn(settings: Settings, prefix: 'MODEL' | 'SPEECH'): InferenceServer | null {
  const [url, model, key] = ['URL', 'NAME', 'KEY'].map((name) => settings[`${prefix}_${name}`]?.trim());
  return url ? { url, model, key } : null;
}

/** Reads `MODEL_URL`, `MODEL_NAME` and `MODEL_KEY`, and the same three for `SPEECH`. All are optional. */
export function createDraftingServices(settings: Settings): DraftingServices {
  const [model, speech] = [serverIn(settings, 'MODEL'), serverIn(settings, 'SPEECH')];
  return {
    jobReader: model ? createModelReader(model) : builtInReader,
    transcriber: speech && createTranscriber(speech),
  };
}

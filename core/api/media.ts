import * as z from 'zod';
import { mediaKeySchema, type MediaType } from '../records/media';
import { defineEndpoint } from './endpoint';

const keyInput = z.object({ key: mediaKeySchema });

/** The server reads the file's type from its bytes. */
export const putMedia = defineEndpoint<{ type: MediaType }>()({
  name: 'putMedia',
  host: 'api',
  input: keyInput.extend({ base64: z.string() }),
  repeatable: true,
});

export const getMedia = defineEndpoint<{ base64: string; type: MediaType }>()({
  name: 'getMedia',
  host: 'api',
  input: keyInput,
  withoutPlan: true,
  repeatable: true,
});

export const deleteMedia = defineEndpoint()({
  name: 'deleteMedia',
  host: 'api',
  input: keyInput,
  withoutPlan: true,
  repeatable: true,
});

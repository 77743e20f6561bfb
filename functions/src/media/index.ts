import { AppError } from '../../../core/api/errors';
import { deleteMedia, getMedia, putMedia } from '../../../core/api/media';
import { isMediaOfKind } from '../../../core/records/media';
import { handle } from '../http/handler';
import { inspectFile } from './inspectFile';
import { emptyTrash, trashFile } from './trash';

function requireOwnerKey(key: string): void {
  if (isMediaOfKind(key, 'issued')) throw new AppError('forbidden');
}

export const mediaHandlers = [
  handle(putMedia, async ({ key, base64 }, { media }) => {
    requireOwnerKey(key);
    const { bytes, type } = await inspectFile(base64);
    await media.put(key, bytes, type);
    return { type };
  }),

  handle(getMedia, async ({ key }, { media }) => {
    const file = await media.get(key);
    if (!file) throw new AppError('notFound');
    return { base64: Buffer.from(file.bytes).toString('base64'), type: file.type };
  }),

  handle(deleteMedia, async ({ key }, call) => {
    requireOwnerKey(key);
    await trashFile(call, key);
  }),
];

export const mediaJobs = [emptyTrash];

import { forgetDeletedDrafts } from './forgetDeleted';
import { generateHandler } from './generate';
import { rerunHandler } from './rerun';
import { transcriptionHandlers } from './transcribe';

export const draftingHandlers = [generateHandler, rerunHandler, ...transcriptionHandlers];

export const draftingJobs = [forgetDeletedDrafts];

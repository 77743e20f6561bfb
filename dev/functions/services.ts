import { firestoreMedia } from '../../functions/src/adapters/firestoreMedia';
import { createOcr } from '../../functions/src/adapters/ocr/createOcr';
import { createDraftingServices } from '../../functions/src/drafting/settings';
import type { ServerServices } from '../../functions/src/services';
import { devBillingServices } from '../standIns/store';
import { emulatorAdmin } from './admin';
import { switchable } from './requestFaults';

export function devServerServices(): ServerServices {
  const { db, auth } = emulatorAdmin();
  const ocr = createOcr();
  const drafting = createDraftingServices(process.env);
  return {
    db,
    auth,
    now: Date.now,
    mediaOf: (uid) => switchable('media', firestoreMedia(db, uid)),
    ocr: { ...ocr, readPages: switchable('receiptReading', ocr.readPages) },
    ...drafting,
    jobReader: switchable('generation', drafting.jobReader),
    ...devBillingServices(db),
  };
}

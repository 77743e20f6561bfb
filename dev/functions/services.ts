import { firestoreMedia } from '../../functions/src/adapters/firestoreMedia';
import { createOcr } from '../../functions/src/adapters/ocr/createOcr';
import type { ServerServices } from '../../functions/src/services';
import { devBillingServices } from '../standIns/store';
import { emulatorAdmin } from './admin';
import { switchable } from './requestFaults';

export function devServerServices(): ServerServices {
  const { db, auth } = emulatorAdmin();
  return {
    db,
    auth,
    now: Date.now,
    mediaOf: (uid) => switchable('media', firestoreMedia(db, uid)),
    ocr: createOcr(),
    ...devBillingServices(db),
  };
}

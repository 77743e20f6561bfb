import { firestoreMedia } from '../../functions/src/adapters/firestoreMedia';
import { createOcr } from '../../functions/src/adapters/ocr/createOcr';
import { createDraftingServices } from '../../functions/src/drafting/settings';
import { createDeliveryServices } from '../../functions/src/quotes/settings';
import type { ServerServices } from '../../functions/src/services';
import { currentAddresses, LOOPBACK, publicAddresses } from '../addresses';
import { devBillingServices } from '../standIns/store';
import { emulatorAdmin } from './admin';
import { switchable } from './requestFaults';

export function devServerServices(): ServerServices {
  const { db, auth } = emulatorAdmin();
  const ocr = createOcr();
  const drafting = createDraftingServices(process.env);
  const delivery = createDeliveryServices({
    SMTP_URL: `smtp://${LOOPBACK}:${currentAddresses().ports.smtp}`,
    MAIL_FROM: 'documents@cordeau.example',
    PUBLIC_URL: `${publicAddresses().functionsUrl}/publicQuote`,
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
  });
  return {
    db,
    auth,
    now: Date.now,
    mediaOf: (uid) => switchable('media', firestoreMedia(db, uid)),
    ocr: { ...ocr, readPages: switchable('receiptReading', ocr.readPages) },
    ...drafting,
    jobReader: switchable('generation', drafting.jobReader),
    ...devBillingServices(db),
    ...delivery,
    mailer: switchable('mail', delivery.mailer),
  };
}

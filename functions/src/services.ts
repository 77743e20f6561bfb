import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { GlobalOptions } from 'firebase-functions/options';
import type { Instant } from '../../core/calendar/days';
import type { BillingServices } from './billing/services';
import type { DraftingServices } from './drafting/services';
import type { MediaStore } from './media/mediaStore';
import type { DeliveryServices } from './quotes/services';
import type { ReceiptServices } from './receipts/services';

/** Everything that the functions need from outside. An entry point hands them to `createFunctions`. */
export type ServerServices = BillingServices &
  DeliveryServices &
  DraftingServices &
  ReceiptServices & {
    db: Firestore;
    auth: Auth;
    now(): Instant;
    mediaOf(uid: string): MediaStore;
  };

/** What an area needs to declare a Cloud Function of its own. */
export interface Runtime {
  /** A function, since settings and secrets can be read only while a request runs. */
  services(): ServerServices;
  options: { region: string; secrets?: GlobalOptions['secrets'] };
}

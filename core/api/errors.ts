import type { Allowance } from '../plans/plans';
import type { Plan } from '../records/subscription';

/** Every failure that the app can explain, with its HTTP status. From 500 up, and at 429, a retry may succeed. */
export const ERROR_STATUSES = {
  offline: 503,
  timeout: 504,
  unavailable: 503,
  internal: 500,
  deviceFull: 507,
  rateLimited: 429,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  invalidInput: 400,
  conflict: 409,

  planRequired: 402,
  limitReached: 402,
  purchaseRefused: 402,
  purchaseOwnedElsewhere: 409,
  storeUnavailable: 503,

  fileTooLarge: 413,
  imageTooLarge: 413,
  tooManyPages: 413,
  unsupportedFile: 415,
  unreadableFile: 422,
  noTextFound: 422,
  exportTooLarge: 413,

  descriptionTooLong: 413,
  notAJob: 422,
  answerUnclear: 422,
  tooManyReruns: 409,
  generationFailed: 502,
  speechUnavailable: 422,

  profileIncomplete: 422,
  reviewNeeded: 422,
  priceNeeded: 422,
  descriptionNeeded: 422,
  linesNeeded: 422,
  recipientNeeded: 422,
  tooManyLines: 413,
  amountTooLarge: 413,
  catalogueFull: 413,
  quoteLocked: 409,
  quoteExpired: 409,
  wrongStatus: 409,
  contentChanged: 409,
  signatureNeeded: 422,
  numberingStarted: 409,
  emailFailed: 502,
  emailRejected: 422,
  emailLimitReached: 409,

  clientHasInvoices: 409,
  paymentTooLarge: 422,
  invoiceCancelled: 409,
  depositDeducted: 409,
  futureDate: 422,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorDetails {
  /** With `limitReached`. */
  allowance?: Allowance;
  plan?: Plan;
  /** With `invalidInput`. */
  field?: string;
  /** With `paymentTooLarge`: the balance, in cents. */
  outstanding?: number;
}

export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}, options?: ErrorOptions) {
    super(code, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export const errorCodeOf = (error: unknown): ErrorCode =>
  error instanceof AppError ? error.code : 'internal';

export const isTransient = (code: ErrorCode): boolean =>
  ERROR_STATUSES[code] >= 500 || code === 'rateLimited';

/** A lost session refuses nothing: the work waits for its owner to sign in again. */
export const isRefusal = (error: unknown): error is AppError =>
  error instanceof AppError && !isTransient(error.code) && error.code !== 'unauthenticated';

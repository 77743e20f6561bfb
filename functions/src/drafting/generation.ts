import type { JobDescription, StoredSheet } from '../../../core/drafting/jobSheet';
import type { QuoteContent } from '../../../core/records/quote';
import type { AccountReader } from '../store/reader';

/** Everything that the user has told us about a job. */
export type Job = Omit<JobDescription, 'clients'>;

/** The part of a quote that a reading fills in. */
export type Proposal = Pick<
  QuoteContent,
  | 'title'
  | 'clientId'
  | 'recipient'
  | 'siteAddress'
  | 'depositPercent'
  | 'discountPercent'
  | 'lines'
  | 'assumptions'
  | 'questions'
  | 'photoFindings'
>;

/** `users/{uid}/generations/{quoteId}`, which only the server reads and writes. */
export interface Generation {
  job: Job;
  sheet: StoredSheet;
  /** As last generated. Wherever the quote differs from it, the user has edited. */
  proposal: Proposal;
  /** Answered or skipped, and so never asked again. */
  settledQuestionIds: string[];
  reruns: number;
}

export const generationRef = (account: AccountReader, quoteId: string) => account.ref('generations', quoteId);

import * as z from 'zod';
import { emailSchema, idSchema, requiredText } from '../records/fields';
import { acceptanceSchema } from '../records/issuedQuote';
import { defineEndpoint } from './endpoint';

/** What the user writes to go with a document. */
export const letterSchema = z.object({
  to: emailSchema,
  subject: requiredText(400),
  message: requiredText(5000),
});
export type Letter = z.infer<typeof letterSchema>;

export interface PdfFile {
  name: string;
  base64: string;
}

const quoteInput = z.object({ quoteId: idSchema });
const letterInput = quoteInput.extend(letterSchema.shape);
const mailing = (name: string) =>
  defineEndpoint()({ name, host: 'documents', input: letterInput, cumulative: true });

/** Issues the quote if need be. It becomes sent once the mail server has accepted the message. */
export const sendQuote = mailing('sendQuote');

/** Reminds the client of the revision that they already have. */
export const followUpQuote = mailing('followUpQuote');

export const sendSignedQuote = mailing('sendSignedQuote');

/** Issues the quote if need be, for the share sheet. `markQuoteShared` follows unless the user backs out. */
export const issueQuoteLink = defineEndpoint<{ link: string }>()({
  name: 'issueQuoteLink',
  host: 'api',
  input: quoteInput,
  repeatable: true,
});

/** As `issueQuoteLink`. For an accepted quote it returns the signed copy. */
export const issueQuotePdf = defineEndpoint<PdfFile>()({
  name: 'issueQuotePdf',
  host: 'documents',
  input: quoteInput,
  repeatable: true,
});

export const markQuoteShared = defineEndpoint()({ name: 'markQuoteShared', host: 'api', input: quoteInput });

export const approvalSchema = z.object({
  signerName: acceptanceSchema.shape.signerName,
  earlyStartRequested: z.boolean().default(false),
  emergencyRepair: z.boolean().default(false),
  keepsReplacedParts: z.boolean().default(false),
});

/** Issues and accepts in one step. `contentHash` is the SHA-256 of `signedContent(shownSnapshot(…))`. */
export const signQuote = defineEndpoint()({
  name: 'signQuote',
  host: 'api',
  input: quoteInput.extend({
    ...approvalSchema.shape,
    contentHash: acceptanceSchema.shape.contentHash,
    signatureBase64: z.string(),
  }),
});

export const declineQuote = defineEndpoint()({ name: 'declineQuote', host: 'api', input: quoteInput });

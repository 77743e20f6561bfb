import * as z from 'zod';
import { idSchema, instantSchema, optionalEmailSchema, requiredText, text } from './fields';

export const CLIENT_KINDS = ['consumer', 'business'] as const;

/** Whom a document is addressed to. */
export const recipientSchema = z.object({
  kind: z.enum(CLIENT_KINDS),
  name: requiredText(120),
  company: text(120).trim(),
  email: optionalEmailSchema,
  phone: text(40).trim(),
  address: text(300).trim(),
  /** A business client's SIREN or SIRET. */
  registrationNo: text(20).trim(),
  vatNo: text(20).trim(),
});
export type Recipient = z.infer<typeof recipientSchema>;

export const clientSchema = recipientSchema.extend({
  id: idSchema,
  notes: text(2000),
  createdAt: instantSchema,
});
export type Client = z.infer<typeof clientSchema>;

export const BLANK_RECIPIENT: Recipient = {
  kind: 'consumer',
  name: '',
  company: '',
  email: '',
  phone: '',
  address: '',
  registrationNo: '',
  vatNo: '',
};

/** Leaves out the private notes. */
export const recipientOf = (client: Client): Recipient => recipientSchema.parse(client);

/** What the user types of a client. */
export const clientDetailsSchema = clientSchema.omit({ id: true, createdAt: true });
export type ClientDetails = z.infer<typeof clientDetailsSchema>;

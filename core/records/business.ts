import * as z from 'zod';
import { idSchema, optionalEmailSchema, text, vatModeSchema, vatRateSchema } from './fields';
import { mediaKeySchema } from './media';

export const TEMPLATES = ['A', 'B', 'C'] as const;
export type Template = (typeof TEMPLATES)[number];

export const LEGAL_FORMS = ['EI', 'EURL', 'SARL', 'SASU', 'SAS'] as const;

/** May be saved unfinished: `missingProfileFields` says what a document still needs. */
export const businessSchema = z.object({
  id: idSchema,
  name: text(120).trim(),
  logoKey: mediaKeySchema.nullable(),
  address: text(300).trim(),
  phone: text(40).trim(),
  email: optionalEmailSchema,
  /** The SIRET, digits only. */
  registrationNo: z.string().regex(/^(\d{14})?$/, 'invalidRegistrationNo'),
  vatNo: text(20),
  vatMode: vatModeSchema,
  defaultVat: vatRateSchema,
  validityDays: z.int().min(1, 'notPositive').max(365, 'tooLarge'),
  legalForm: z.enum(LEGAL_FORMS).nullable(),
  /** A sole trader's own name, printed with « EI ». */
  ownerName: text(120).trim(),
  /** A company's share capital, as it is printed. */
  capital: text(40).trim(),
  /** The town of the trade register (RCS), for a business that is on it. */
  registryCity: text(80).trim(),
  /** Insurer, policy number and territory. */
  insurance: text(500).trim(),
  insuranceCertificateKey: mediaKeySchema.nullable(),
  /** The consumer mediator's name, address and website. */
  mediator: text(500).trim(),
  iban: text(34),
  bic: text(11),
  /** When empty, documents carry the default text in their own language. The same goes for `termsText`. */
  legalText: text(4000).trim(),
  termsText: text(4000).trim(),
  template: z.enum(TEMPLATES),
  accentHex: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'invalidColour'),
  signatureKey: mediaKeySchema.nullable(),
});
export type Business = z.infer<typeof businessSchema>;

/** The id of a record that an account has one of: its business and its subscription. */
export const SINGLETON_ID = 'current';

export const BLANK_BUSINESS: Business = {
  id: SINGLETON_ID,
  name: '',
  logoKey: null,
  address: '',
  phone: '',
  email: '',
  registrationNo: '',
  vatNo: '',
  vatMode: 'standard',
  defaultVat: 20,
  validityDays: 30,
  legalForm: null,
  ownerName: '',
  capital: '',
  registryCity: '',
  insurance: '',
  insuranceCertificateKey: null,
  mediator: '',
  iban: '',
  bic: '',
  legalText: '',
  termsText: '',
  template: 'A',
  accentHex: '#C2410C',
  signatureKey: null,
};

export const REQUIRED_PROFILE_FIELDS = ['name', 'address', 'phone', 'email', 'registrationNo'] as const;

export const missingProfileFields = (business: Business) =>
  REQUIRED_PROFILE_FIELDS.filter((field) => business[field] === '');

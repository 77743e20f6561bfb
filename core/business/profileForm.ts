import * as z from 'zod';
import { businessSchema, REQUIRED_PROFILE_FIELDS } from '../records/business';
import { pairedPhone } from '../text/phone';
import { compact, isIban } from './identifiers';

const { shape } = businessSchema;
const identifier = (schema: z.ZodType<string, string>) => z.string().transform(compact).pipe(schema);

/** The profile as it is typed. Images and branding are saved apart from the form. */
export const profileFormSchema = businessSchema
  .omit({
    id: true,
    logoKey: true,
    signatureKey: true,
    insuranceCertificateKey: true,
    template: true,
    accentHex: true,
  })
  .extend({
    phone: shape.phone.transform(pairedPhone),
    registrationNo: identifier(shape.registrationNo),
    vatNo: identifier(shape.vatNo.regex(/^(FR[A-Z\d]{2}\d{9})?$/, 'invalidVatNo')),
    iban: identifier(shape.iban.refine((iban) => iban === '' || isIban(iban), 'invalidIban')),
    bic: identifier(shape.bic.regex(/^([A-Z]{6}[A-Z\d]{2}([A-Z\d]{3})?)?$/, 'invalidBic')),
  });

export type ProfileForm = z.input<typeof profileFormSchema>;
export type Profile = z.output<typeof profileFormSchema>;

/** For a user who is on their way to a document. */
export const completeProfileFormSchema = profileFormSchema.check(
  ...REQUIRED_PROFILE_FIELDS.map((field) =>
    z.refine<Profile>((profile) => profile[field] !== '', {
      path: [field],
      message: 'required',
      when: () => true,
    }),
  ),
);

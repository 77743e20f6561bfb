import { expect, test } from 'vitest';
import { BLANK_BUSINESS } from '../records/business';
import { hasSiretChecksum, vatNumberOf } from './identifiers';
import { completeProfileFormSchema, profileFormSchema } from './profileForm';

const problems = (schema, typed) =>
  Object.fromEntries(
    schema
      .safeParse({ ...BLANK_BUSINESS, ...typed })
      .error.issues.map(({ path, message }) => [path[0], message]),
  );

test.each([
  ['73282932000074', true],
  ['73282932000047', false],
  ['35600000000048', true],
  ['35600000009075', true],
  ['7328293200007', false],
])('the checksum of SIRET %s holds: %s', (siret, expected) => expect(hasSiretChecksum(siret)).toBe(expected));

test('the VAT number follows from the SIRET', () =>
  expect(vatNumberOf('73282932000074')).toBe('FR44732829320'));

test('identifiers are accepted with spaces, dots and small letters', () => {
  const typed = {
    registrationNo: '732 829.320 00074',
    vatNo: 'fr 44 732829320',
    iban: 'fr14 2004 1010 0505 0001 3m02 606',
  };
  expect(profileFormSchema.parse({ ...BLANK_BUSINESS, ...typed })).toMatchObject({
    registrationNo: '73282932000074',
    vatNo: 'FR44732829320',
    iban: 'FR1420041010050500013M02606',
  });
});

test('a short SIRET and a mistyped IBAN are refused', () => {
  expect(
    problems(profileFormSchema, { registrationNo: '732 829 320', iban: 'FR1420041010050500013M02607' }),
  ).toEqual({
    registrationNo: 'invalidRegistrationNo',
    iban: 'invalidIban',
  });
});

test('every field that a document lacks is named at once', () => {
  expect(problems(completeProfileFormSchema, { name: 'Atelier', registrationNo: '12' })).toEqual({
    address: 'required',
    phone: 'required',
    email: 'required',
    registrationNo: 'invalidRegistrationNo',
  });
});

test.each([
  [' 0639981234', '06 39 98 12 34'],
  ['06.39.98.12.34', '06.39.98.12.34'],
  ['+447700900123', '+447700900123'],
])('the phone number %s is kept as %s', (phone, kept) => {
  expect(profileFormSchema.parse({ ...BLANK_BUSINESS, phone }).phone).toBe(kept);
});

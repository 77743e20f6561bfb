/** An identifier as it is stored: without the spaces, dots and dashes that people type, in capitals. */
export const compact = (typed: string): string => typed.replace(/[\s.-]/g, '').toUpperCase();

export const groupedSiret = (digits: string): string =>
  digits.replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ').trim();

const digitSum = (digits: string): number => [...digits].reduce((sum, digit) => sum + Number(digit), 0);

const passesLuhn = (digits: string): boolean =>
  digitSum(
    [...digits]
      .reverse()
      .map((digit, place) => Number(digit) * (1 + (place % 2)))
      .join(''),
  ) %
    10 ===
  0;

const LA_POSTE_SIREN = '356000000';

/** La Poste has more sites than the usual check allows, so its numbers follow their own. */
export function hasSiretChecksum(siret: string): boolean {
  const siren = siret.slice(0, 9);
  if (!/^\d{14}$/.test(siret) || !passesLuhn(siren)) return false;
  return passesLuhn(siret) || (siren === LA_POSTE_SIREN && digitSum(siret) % 5 === 0);
}

export function vatNumberOf(siret: string): string {
  const siren = siret.slice(0, 9);
  const key = (12 + 3 * (Number(siren) % 97)) % 97;
  return `FR${String(key).padStart(2, '0')}${siren}`;
}

export function isIban(iban: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban)) return false;
  const digits = [...iban.slice(4), ...iban.slice(0, 4)].map((character) => parseInt(character, 36)).join('');
  return BigInt(digits) % 97n === 1n;
}

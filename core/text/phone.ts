/** A French number typed in one block gets its pairs. Any other is left as it was written. */
export const pairedPhone = (typed: string): string =>
  /^0\d{9}$/.test(typed) ? typed.replace(/\d\d(?=\d)/g, '$& ') : typed;

/** The "(0)" of "+33 (0)6…" is not dialled. */
export const telUrl = (phone: string): string => `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`;

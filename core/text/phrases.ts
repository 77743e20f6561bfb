export const joined = (...parts: (string | false | 0 | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const oneLine = (address: string): string => address.replace(/[ ,]*\n\s*/g, ', ');

export const unbroken = (text: string): string => text.replace(/ /g, '\u00a0');

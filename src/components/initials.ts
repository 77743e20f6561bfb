const COURTESY = /^(m|mr|mrs|ms|mme|mlle|dr|monsieur|madame|et|and)$/i;

/** « Mme Élise Martin » gives « ÉM ». */
export function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\d][\p{L}\d'’-]*/gu) ?? [];
  const named = words.filter((word) => !COURTESY.test(word));
  const [first = '', ...others] = (named.length > 0 ? named : words).map((word) => [...word][0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

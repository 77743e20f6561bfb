import escapeHtml from 'escape-html';

/** Markup that is safe to print as it is. Build it with the `markup` tag. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

export type Content = Markup | string | false | null | undefined | readonly Content[];

function print(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return escapeHtml(content);
  return content instanceof Markup ? content.source : content.map(print).join('');
}

/** A template whose values are escaped unless they are `Markup`. Attribute values must be quoted. */
export const markup = (parts: TemplateStringsArray, ...values: Content[]): Markup =>
  new Markup(parts.reduce((source, part, index) => source + print(values[index - 1]) + part));

/** A CSS string that can close neither itself nor its `<style>`. */
export const cssString = (text: string): string =>
  `"${text.replace(/[^\w ]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;

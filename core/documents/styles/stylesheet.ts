import type { Business } from '../../records/business';
import { cssString } from '../html';
import { INK, MUTED, paletteOf } from '../palette';
import archivo from './archivo.json';
import { BASE } from './base';
import { LAYOUTS } from './screen';
import { TEMPLATE_STYLES } from './templates';

export type Layout = keyof typeof LAYOUTS;

export const FONT_FACES = Object.entries(archivo)
  .map(
    ([weight, base64]) =>
      `@font-face { font-family: Archivo; font-weight: ${weight}; src: url(data:font/woff2;base64,${base64}) format('woff2'); }`,
  )
  .join('\n');

const FOOTER_TYPE = `font: 7pt/1.3 Archivo, sans-serif; color: ${MUTED}; word-spacing: .06em; vertical-align: top; padding-top: 4mm;`;

// The side margins belong to the content, so that a template can print to the paper's edge.
const pageRules = ({ left, right }: { left: string; right: string }) => `
@page {
  size: A4;
  margin: 14mm 0 16mm;
  @bottom-left { ${FOOTER_TYPE} padding-left: 42pt; width: 115mm; content: ${cssString(left)}; }
  @bottom-right { ${FOOTER_TYPE} padding-right: 42pt; content: ${cssString(`${right} · `)} counter(page) "/" counter(pages); }
}`;

export function stylesheet(
  { template, accentHex }: Business,
  footer: Parameters<typeof pageRules>[0],
  layout: Layout,
): string {
  const { accent, onAccent, accentText, tint } = paletteOf(accentHex);
  const colours = `:root { --ink: ${INK}; --muted: ${MUTED}; --rule: #dfe1e4; --accent: ${accent}; --on-accent: ${onAccent}; --accent-text: ${accentText}; --tint: ${tint}; }`;
  return [FONT_FACES, colours, pageRules(footer), BASE, TEMPLATE_STYLES[template], LAYOUTS[layout]].join(
    '\n',
  );
}

export const INK = '#17191c';
export const MUTED = '#565b63';
export const PAPER = '#ffffff';

const LEAST_CONTRAST = 4.5;

const channels = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channels(hex)
    .map((channel) => channel / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG ratio between two `#rrggbb` colours. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Moves every channel a share of the way to `level`. */
const shade = (hex: string, level: number, share: number): string =>
  `#${channels(hex)
    .map((channel) => Math.round(channel + (level - channel) * share))
    .map((channel) => channel.toString(16).padStart(2, '0'))
    .join('')}`;

/** The colours that a document derives from its accent, so that text is readable whichever is chosen. */
export function paletteOf(accentHex: string) {
  const accent = shade(accentHex, 0, 0);
  const tint = shade(accent, 255, 0.93);
  let accentText = accent;
  while (contrast(accentText, tint) < LEAST_CONTRAST) accentText = shade(accentText, 0, 0.06);
  // Black reaches the ratio on every colour on which white does not.
  const onAccent = contrast(accent, PAPER) >= LEAST_CONTRAST ? PAPER : '#000000';
  return { accent, onAccent, accentText, tint };
}

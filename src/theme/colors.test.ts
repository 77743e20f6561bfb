import { describe, expect, test } from 'vitest';
import { darkColors, lightColors, tintOf } from './colors';

const TONES = ['neutral', 'accent', 'money', 'info', 'warning', 'danger'];
const SURFACES = ['canvas', 'chrome', 'card', 'field'];

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test('both themes name the same colours', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  const below = (ratio, candidates) =>
    candidates.filter((pair) => {
      const [darker, lighter] = pair.map((name) => luminance(colors[name]) + 0.05).sort((a, b) => a - b);
      return !(lighter / darker >= ratio);
    });

  test('text keeps 4.5:1 on whatever it sits on', () => {
    const readable = [
      ...pairs(['text', 'muted', ...TONES], SURFACES),
      ...pairs(['text', 'muted'], TONES.map(tintOf)),
      ...TONES.map((tone) => [tone, tintOf(tone)]),
      ...pairs(['onBar', 'onBarMuted', 'action'], ['bar']),
      ...pairs(['placeholder'], ['field', 'card']),
      ['onAction', 'action'],
      ['ink', 'paper'],
    ];
    expect(below(4.5, readable)).toEqual([]);
  });

  test('the outline of a control keeps 3:1', () => {
    expect(below(3, pairs(['outline'], SURFACES))).toEqual([]);
  });
});

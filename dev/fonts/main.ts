import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const FACES = { 400: '400Regular', 600: '600SemiBold', 800: '800ExtraBold' };

const range = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// Latin Extended-A covers the names of Polish, Turkish and Romanian clients.
const CHARACTERS = `${range(0x20, 0x7e)}${range(0xa0, 0x17f)}ȘșȚț–—‘’“”•…‹›€™−≈≤≥`;

async function embed([weight, face]: [string, string]) {
  const file = require.resolve(`@expo-google-fonts/archivo/${face}/Archivo_${face}.ttf`);
  const subset = await subsetFont(readFileSync(file), CHARACTERS, { targetFormat: 'woff2' });
  return [weight, subset.toString('base64')];
}

void Promise.all(Object.entries(FACES).map(embed)).then((faces) =>
  writeFileSync(
    'core/documents/styles/archivo.json',
    `${JSON.stringify(Object.fromEntries(faces), null, 2)}\n`,
  ),
);

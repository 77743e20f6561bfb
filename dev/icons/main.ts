import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { inProject } from '../launcher/paths';
import { runScript } from '../launcher/script';

const GLYPH_RULE = /\.mdi-([\w-]+)::before \{\s*content: "\\(F\w{4})"/g;

const quotedWordsInApp = () =>
  new Set(
    readdirSync(inProject('src'), { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .flatMap(
        (file) => readFileSync(inProject('src', file), 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? [],
      ),
  );

// Cuts Material Design Icons down to those that the app names. The whole set adds 1.5 MB to it.
runScript(async () => {
  const named = quotedWordsInApp();
  const stylesheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const glyphs = Object.fromEntries(
    [...stylesheet.matchAll(GLYPH_RULE)]
      .map(([, name = '', code = '']) => [name, parseInt(code, 16)] as const)
      .filter(([name]) => named.has(name)),
  );

  const font = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const characters = String.fromCodePoint(...Object.values(glyphs));
  writeFileSync(inProject('assets/icons/icons.ttf'), await subsetFont(font, characters));
  writeFileSync(inProject('assets/icons/glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
  console.log(`assets/icons holds ${Object.keys(glyphs).length} icons.`);
});

import { expect, test, vi } from 'vitest';
import { textsIn } from './texts';

const flatten = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[path + key, text]] : flatten(text, `${path}${key}.`),
  );

const placeholdersIn = (locale) =>
  Object.fromEntries(flatten(textsIn(locale)).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));

test('French and English have the same keys, with the same placeholders', () => {
  expect(placeholdersIn('en')).toEqual(placeholdersIn('fr'));
});

test('French punctuation never starts or ends a line alone', () => {
  expect(textsIn('fr').editor.why.quoted).toBe('«\u00a0{{words}}\u00a0»');
  expect(flatten(textsIn('fr')).filter(([, text]) => / [?!:;»]|« /.test(text))).toEqual([]);
});

test('zero is singular in French on an engine without Intl.PluralRules', async () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  vi.resetModules();
  const { i18n } = await import('.');
  const lines = (lng, count) => i18n.t('editor.lines.count', { lng, count });
  expect([lines('fr', 0), lines('fr', 2), lines('en', 0)]).toEqual(['0 ligne', '2 lignes', '0 lines']);
  Intl.PluralRules = PluralRules;
});

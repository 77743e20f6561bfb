import { ESLint } from 'eslint';
import { expect, test, vi } from 'vitest';

vi.setConfig({ testTimeout: 60_000 });
const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId === 'hermes/supported' });

async function refusals(code, filePath = 'src/example.ts') {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  'lines.toSorted()',
  'Object.groupBy(lines, typeOf)',
  'new Intl.ListFormat("fr")',
  'crypto.randomUUID()',
  'Iterator.from(lines)',
  'prices.values().map(String)',
  'text.matchAll(/a/g).toArray()',
  'controller.signal.reason',
  '/[\\p{L}--[a-z]]/v',
  'new RegExp(source, "gv")',
])('%s is refused in the app and in core/, and allowed on the server', async (code) => {
  expect(await refusals(code)).toEqual(['hermes/supported']);
  expect(await refusals(code, 'core/example.ts')).toEqual(['hermes/supported']);
  expect(await refusals(code, 'functions/src/example.ts')).toEqual([]);
});

test.each([
  'lines.toReversed().findLast(Boolean)',
  'Object.values(prices).map(String)',
  '[...prices.values()].map(String)',
  '/(?<=\\d)(?<unit>\\p{L}+)/du',
  '(document) => document.title',
  'let rows: Iterator<string>',
])('%s is allowed', async (code) => expect(await refusals(code)).toEqual([]));

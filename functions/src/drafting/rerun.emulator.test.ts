import { expect, test } from 'vitest';
import { generateQuote, rerunQuote } from '../../../core/api/drafting';
import { LIMITS } from '../../../core/limits';
import { copyAsDraft } from '../../../core/quotes/drafts';
import { sampleLine } from '../../../dev/accounts/samples';
import { testAccount } from '../../../dev/harness/testAccount';
import { json, localServer } from '../adapters/testing/localServer';
import { modelTask, says } from '../adapters/testing/modelReplies';
import { createDraftingServices } from './settings';

const asking = (...texts) =>
  says({ questions: texts.map((text) => ({ text, likelyAnswers: [], photo: null })) });
const labourOf = ({ lines }) => lines.find(({ type }) => type === 'labour');

async function drafted(text, ...modelAnswers) {
  const settings = modelAnswers.length > 0 ? { MODEL_URL: (await localServer(...modelAnswers)).url } : {};
  const user = await testAccount({ services: createDraftingServices(settings) });
  const { quoteId } = await user.call(generateQuote, { text, photoKeys: [], locale: 'en' });
  const read = () => user.account.require('quotes', quoteId);
  const rerun = (input, requestId) => user.call(rerunQuote, { quoteId, ...input }, requestId).then(read);
  return {
    ...user,
    read,
    quote: await read(),
    edit: async (change) => user.put('quotes', { ...(await read()), ...change }),
    answer: (question, answer) => rerun({ kind: 'answer', questionId: question.id, answer }),
    add: (words, requestId) => rerun({ kind: 'addition', text: words }, requestId),
  };
}

test('an answer changes the quantity, keeps the user’s edits, and calls for review again', async () => {
  const { quote, edit, answer, account } = await drafted('repaint the walls');
  const own = sampleLine('Move the piano', 1, 80);
  const repriced = { ...labourOf(quote), unitPrice: 3100, priceOrigin: 'manual' };
  await edit({ title: 'My title', depositPercent: 30, reviewed: true, lines: [own, repriced] });

  const after = await answer(quote.questions[0], '47 m²');
  expect(after).toMatchObject({
    title: 'My title',
    depositPercent: 30,
    reviewed: false,
    transcript: quote.transcript,
  });
  expect(after.lines).toMatchObject([own, { id: repriced.id, qty: 47_000, unitPrice: 3100, assumption: '' }]);
  expect(after.totals.ht).toBe(8000 + 47 * 3100);
  expect(after.questions).not.toContainEqual(quote.questions[0]);
  expect(await account.list('usage')).toMatchObject([{ aiQuotes: 1 }]);
});

test('further work adds to the original text, once, and leaves stated figures alone', async () => {
  const text = 'repaint 20 m² of walls at 27 € per m²';
  const { quote, edit, add } = await drafted(text);
  await edit({ transcript: 'tile a whole hotel' });
  await add('paint 12 m² of ceiling', 'same');
  const after = await add('paint 12 m² of ceiling', 'same');

  expect(after.transcript).toBe(`${text}\npaint 12 m² of ceiling`);
  expect(after.lines).toContainEqual(quote.lines.find(({ unitPrice }) => unitPrice === 2700));
  expect(after.lines.filter(({ type, qty }) => type === 'labour' && qty === 12_000)).toHaveLength(1);
});

test('an assumption that the user has settled stays settled', async () => {
  const { quote, edit, add } = await drafted('repaint the walls');
  expect(quote.assumptions).not.toEqual([]);
  await edit({ lines: quote.lines.map((line) => ({ ...line, assumption: '' })), assumptions: [] });
  expect((await add('tile 12 m² of floor')).assumptions).toEqual([]);
});

test('words that are not understood are refused, and change nothing', async () => {
  const { quote, add, answer, read } = await drafted('repaint the walls');
  await expect(answer(quote.questions[0], 'hard to say')).rejects.toThrow('answerUnclear');
  await expect(add('hello, how are you?')).rejects.toThrow('notAJob');
  await expect(add('paint'.padEnd(LIMITS.descriptionCharacters - 10, '.'))).rejects.toThrow(
    'descriptionTooLong',
  );
  expect(await read()).toEqual(quote);
});

test('an answered or skipped question never comes back, and the questions run out', async () => {
  const { quote, edit, answer } = await drafted(
    'gild the dome',
    asking('A?', 'B?', 'C?'),
    asking('A?', 'B?', 'D?'),
    asking('E?'),
  );
  const [, second, third] = quote.questions;
  await edit({ questions: [second, third] });

  const { questions } = await answer(second, 'Yes');
  expect(questions.map(({ text }) => text)).toEqual(['D?']);
  await expect(answer(second, 'No')).rejects.toThrow('conflict');
  expect((await answer(questions[0], 'Yes')).questions).toEqual([]);
});

test('a quote has ten re-runs, and a failed one is not among them', async () => {
  const longer = Array.from({ length: 11 }, (_, index) =>
    says({ tasks: [modelTask({ estimate: 41 + index })] }),
  );
  const { add } = await drafted('gild the dome', says(), json({}, 500), ...longer);
  await expect(add('and more')).rejects.toThrow('generationFailed');
  for (let run = 0; run < LIMITS.rerunsPerQuote; run++) await add('and more');
  await expect(add('and more')).rejects.toThrow('tooManyReruns');
});

test('an edit made while the reader works is kept', async () => {
  const meanwhile = (response) => draft.edit({ title: 'Typed meanwhile' }).then(() => says()(response));
  const draft = await drafted('gild the dome', asking('A?'), meanwhile);
  expect((await draft.answer(draft.quote.questions[0], 'Yes')).title).toBe('Typed meanwhile');
});

test('neither a copy nor an issued quote can be re-run', async () => {
  const { quote, put, call, edit, add } = await drafted('repaint 20 m² of walls');
  await put('quotes', copyAsDraft(quote, 'copy', 1));
  await expect(call(rerunQuote, { kind: 'addition', quoteId: 'copy', text: 'paint a door' })).rejects.toThrow(
    'notFound',
  );
  await edit({ number: 'Q-2027-0001', status: 'sent' });
  await expect(add('paint a door')).rejects.toThrow('wrongStatus');
});

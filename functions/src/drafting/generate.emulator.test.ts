import { Query, Timestamp } from 'firebase-admin/firestore';
import { afterEach, expect, test, vi } from 'vitest';
import { generateQuote } from '../../../core/api/drafting';
import { AppError } from '../../../core/api/errors';
import { monthOf, parisDay } from '../../../core/calendar/days';
import { LIMITS } from '../../../core/limits';
import { computeTotals } from '../../../core/money/totals';
import { SAMPLE_BUSINESS, sampleCatalogItem, sampleClient } from '../../../dev/accounts/samples';
import { testAccount } from '../../../dev/harness/testAccount';
import { json, localServer } from '../adapters/testing/localServer';
import { modelTask, says } from '../adapters/testing/modelReplies';
import { readThroughDigest } from './digest';
import { createDraftingServices } from './settings';

const BEDROOM = 'repaint 20 m² bedroom walls, two coats';

afterEach(() => vi.restoreAllMocks());

async function tradesperson({ plan, model } = {}) {
  const ocr = { readText: vi.fn(async () => '') };
  const settings = model ? { MODEL_URL: (await localServer(model)).url } : {};
  const user = await testAccount({ plan, services: { ...createDraftingServices(settings), ocr } });
  const month = monthOf(parisDay(user.clock.now));
  async function generate(text, { photoKeys = [], requestId } = {}) {
    const { quoteId } = await user.call(generateQuote, { text, photoKeys, locale: 'en' }, requestId);
    return user.account.require('quotes', quoteId);
  }
  const used = async () => (await user.account.get('usage', month))?.aiQuotes ?? 0;
  return { ...user, ocr, month, generate, used };
}

test('a description becomes an unreviewed draft, and counts once however often it is retried', async () => {
  const { generate, used, account, ocr, put } = await tradesperson();
  const [quote] = await Promise.all([1, 2].map(() => generate(BEDROOM, { requestId: 'first' })));
  expect(quote).toMatchObject({
    status: 'draft',
    number: null,
    reviewed: false,
    generationId: quote.id,
    transcript: BEDROOM,
  });
  expect(quote.lines.map(({ type }) => type)).toEqual(expect.arrayContaining(['labour', 'supply']));
  expect(quote.totals).toEqual(computeTotals(quote.lines));
  expect([await used(), await account.count('quotes')]).toEqual([1, 1]);
  expect(ocr.readText).not.toHaveBeenCalled();

  await put('quotes', { ...quote, title: 'Edited' });
  await account.ref('requests', 'generateQuote_first').delete();
  expect((await generate(BEDROOM, { requestId: 'first' })).title).toBe('Edited');
});

test('the draft follows the business’s VAT mode, and finds the client in the directory', async () => {
  const { generate, put } = await tradesperson();
  const client = sampleClient({ notes: 'Pays late' });
  await put('business', { ...SAMPLE_BUSINESS, vatMode: 'exempt' });
  await put('clients', client);
  const quote = await generate(`For Mrs Fontaine, ${BEDROOM}`);
  expect(quote).toMatchObject({
    clientId: client.id,
    recipient: { email: client.email },
    totals: { vat: 0 },
  });
  expect(quote.recipient).not.toHaveProperty('notes');
});

test.each([
  ['notAJob', 'hello, how are you today?', undefined],
  ['notAJob', '   ', undefined],
  ['descriptionTooLong', BEDROOM.padEnd(LIMITS.descriptionCharacters + 1, '.'), undefined],
  ['generationFailed', BEDROOM, json({}, 500)],
  ['amountTooLarge', BEDROOM, says({ tasks: [modelTask({ estimate: 9_000_000 })] })],
])('%s costs nothing and leaves no draft', async (code, text, model) => {
  const { generate, used, account } = await tradesperson({ model });
  await expect(generate(text)).rejects.toThrow(code);
  expect([await used(), await account.count('quotes')]).toEqual([0, 0]);
});

test('the longest description is accepted', async () => {
  const { generate } = await tradesperson();
  const quote = await generate(BEDROOM.padEnd(LIMITS.descriptionCharacters, '.'));
  expect(quote.transcript).toHaveLength(LIMITS.descriptionCharacters);
});

test('at 60 s the call gives up, and gives the quote back', async () => {
  const { generate, used, ocr, media } = await tradesperson();
  const deadline = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  ocr.readText.mockImplementation(() => new Promise(() => deadline.abort()));
  await media.put('photo_a', Buffer.from('a'), 'image/jpeg');
  await expect(generate(BEDROOM, { photoKeys: ['photo_a'] })).rejects.toThrow('timeout');
  expect(timeout).toHaveBeenCalledWith(60_000);
  expect(await used()).toBe(0);
});

test('only one of several calls gets the month’s last quote', async () => {
  const { generate, used, put, month } = await tradesperson({ plan: 'essential' });
  await put('usage', { id: month, aiQuotes: 29, receiptScans: 0 });
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => generate(BEDROOM)));
  expect(outcomes.filter(({ reason }) => reason?.code === 'limitReached')).toHaveLength(3);
  expect(await used()).toBe(30);
});

test('the reader gets the photos’ text, and the draft says which photos were left out', async () => {
  const { generate, ocr, media, services } = await tradesperson();
  const read = vi.spyOn(services.jobReader, 'read');
  ocr.readText.mockImplementation(async (bytes) =>
    String(bytes) === 'plan' ? 'Bedroom 12 m²' : Promise.reject(new AppError('unreadableFile')),
  );
  await media.put('photo_plan', Buffer.from('plan'), 'image/jpeg');
  await media.put('photo_corrupt', Buffer.from('?'), 'image/jpeg');
  await media.put('photo_pdf', Buffer.from('%PDF-'), 'application/pdf');

  const quote = await generate(BEDROOM, {
    photoKeys: ['photo_plan', 'photo_corrupt', 'photo_pdf', 'photo_missing'],
  });
  expect(read.mock.calls[0][0].photos).toEqual([{ key: 'photo_plan', text: 'Bedroom 12 m²' }]);
  const leftOut = quote.photoFindings.filter(({ text }) => text.includes('could not be read'));
  expect(leftOut.map(({ photoKey }) => photoKey)).toEqual(quote.photoKeys.slice(1));
});

test('a full catalogue is read once, and after that only its changes', async () => {
  const { account, services, put } = await tradesperson();
  const items = Array.from({ length: LIMITS.catalogItems }, (_, index) =>
    sampleCatalogItem(`Item ${index}`, 10),
  );
  const batch = services.db.batch();
  const synced = { rev: 1, deleted: false, updatedAt: Timestamp.fromMillis(1000) };
  for (const item of items) batch.set(account.ref('catalogItems', item.id), { ...item, ...synced });
  await batch.commit();
  const readCatalogue = () => readThroughDigest(account, 'catalogItems', (item) => item);
  expect(await readCatalogue()).toHaveLength(5000);

  const [repriced, deleted] = items;
  await put('catalogItems', { ...repriced, unitPrice: 9900 });
  await account.transact((transaction) => transaction.remove('catalogItems', deleted.id));
  const queries = vi.spyOn(Query.prototype, 'get');
  const catalogue = await readCatalogue();

  expect(queries.mock.settledResults.map(({ value }) => value.size)).toEqual([2]);
  expect(catalogue).toHaveLength(4999);
  expect(catalogue.find(({ id }) => id === repriced.id).unitPrice).toBe(9900);
});

import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { picturePdf, readReceipt } from '../../../core/api/receipts';
import { LIMITS } from '../../../core/limits';
import { EMPTY_READING } from '../../../core/receipts/readFields';
import { testAccount } from '../../../dev/harness/testAccount';
import { toPdf } from '../../../dev/samples/render';
import { READING_DAY } from '../../../dev/samples/synthetic';
import { TICKETS } from '../../../dev/samples/tickets';
import { createOcr } from '../adapters/ocr/createOcr';

const MONTH = READING_DAY.slice(0, 7);
const sample = readFileSync('dev/samples/receipt.jpg');
const blank = (side) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

async function setUp(plan) {
  const user = await testAccount({ plan, services: { ocr: createOcr() } });
  user.clock.now = Date.parse(READING_DAY);
  return {
    ...user,
    scan: (bytes, requestId) =>
      user.call(readReceipt, { base64: Buffer.from(bytes).toString('base64') }, requestId),
    scansUsed: async () => (await user.account.get('usage', MONTH))?.receiptScans ?? 0,
  };
}

test('reads the sample, counts one scan even when retried, and keeps neither expense nor image', async () => {
  const { scan, scansUsed, account } = await setUp();
  expect(await scan(sample, 'first')).toMatchObject(TICKETS.counter.expected);
  expect(await scan(sample, 'first')).toMatchObject(TICKETS.counter.expected);

  expect(await scansUsed()).toBe(1);
  const collections = await account.root.listCollections();
  expect(collections.map(({ id }) => id).sort()).toEqual(['requests', 'server', 'subscription', 'usage']);
});

test('a receipt with no total gives empty fields and costs no scan', async () => {
  const { scan, scansUsed } = await setUp();
  expect(await scan(await toPdf({ paper: 'till', text: 'POINT.P\nCIMENT  39,20' }))).toEqual(EMPTY_READING);
  expect(await scansUsed()).toBe(0);
});

test.each([
  [1, 1],
  [2, 2],
  [5, 3],
])('of a PDF’s %i pages, %i are pictured, at no cost in scans', async (pages, pictured) => {
  const { call, scansUsed } = await setUp();
  const pdf = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Count ${pages}/Kids[${'3 0 R '.repeat(pages)}]>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj
trailer<</Root 1 0 R>>`;
  const { base64 } = await call(picturePdf, { base64: btoa(pdf) });
  const { width, height } = await sharp(Buffer.from(base64, 'base64')).metadata();
  expect(height / width).toBeCloseTo((pictured * 842) / 595, 1);
  expect(await scansUsed()).toBe(0);
});

test.each([
  ['blank', 'noTextFound', () => blank(200)],
  ['corrupt', 'unreadableFile', () => sample.subarray(0, 5000)],
  ['too heavy', 'fileTooLarge', () => Buffer.concat([sample], LIMITS.fileBytes + 1)],
  ['too large', 'imageTooLarge', () => blank(7072)],
  ['not an image', 'unsupportedFile', () => Buffer.from('date;total')],
  ['empty', 'unsupportedFile', () => Buffer.alloc(0)],
])('a file that is %s fails with %s and costs no scan', async (_, code, file) => {
  const { scan, scansUsed } = await setUp();
  await expect(scan(await file())).rejects.toMatchObject({ code });
  expect(await scansUsed()).toBe(0);
});

test("allows the plan's last scan, and refuses the next", async () => {
  const { scan, scansUsed, put } = await setUp('essential');
  await put('usage', { id: MONTH, aiQuotes: 0, receiptScans: 29 });
  const pdf = await toPdf(TICKETS.toll);

  expect(await scan(pdf)).toMatchObject(TICKETS.toll.expected);
  await expect(scan(pdf)).rejects.toMatchObject({
    code: 'limitReached',
    details: { allowance: 'receiptScans' },
  });
  expect(await scansUsed()).toBe(30);
});

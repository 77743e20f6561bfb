import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../../core/limits';
import { INVOICES } from '../../../dev/samples/invoices';
import { toPdf, toPhoto, toScannedPdf } from '../../../dev/samples/render';
import { READING_DAY } from '../../../dev/samples/synthetic';
import { TICKETS } from '../../../dev/samples/tickets';
import { createOcr } from '../adapters/ocr/createOcr';
import { inspectFile } from '../media/inspectFile';
import { scanReceipt } from './scanReceipt';

const ocr = createOcr();
const scan = async (bytes) =>
  scanReceipt(ocr, await inspectFile(Buffer.from(bytes).toString('base64')), READING_DAY);
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

describe('synthetic photos, through the real OCR', { timeout: 120_000 }, () => {
  test.each([
    ['skewed', TICKETS.refund, { degrees: -25 }],
    ['sideways', TICKETS.toll, { degrees: 90 }],
    ['sideways the other way', TICKETS.unsignedRefund, { degrees: 272 }],
    ['upside down', TICKETS.twoRates, { degrees: 183 }],
    ['shadowed, faded and crumpled', TICKETS.fuel, { shadow: 0.65, fading: 0.5, crumpling: 1 }],
    ['very long', TICKETS.long, { distance: 3, megapixels: 6 }],
    ['an A4 invoice', INVOICES.totalsInColumns, { degrees: 3, megapixels: 3 }],
  ])('%s', async (_, receipt, flaws) => {
    expect(await scan(await toPhoto(receipt, flaws))).toMatchObject(receipt.expected);
  });

  test('a scanned PDF', async () => {
    const receipt = INVOICES.creditNote;
    expect(await scan(await toScannedPdf(await toPhoto(receipt)))).toMatchObject(receipt.expected);
  });

  test('gives plain text, a line per row', async () => {
    const text = await ocr.readText(await toPhoto({ paper: 'till', text: 'CHAMBRE     12\nCUISINE     18' }));
    expect(text).toBe('CHAMBRE  12\nCUISINE  18');
  });

  test.each([
    [300, 400],
    [1, 1],
    [2, 5000],
  ])('finds no text in a blank image of %i × %i', async (width, height) => {
    await expect(scan(await blank(width, height))).rejects.toMatchObject({ code: 'noTextFound' });
  });

  test('refuses an image that stops half-way', async () => {
    const photo = await toPhoto(TICKETS.toll);
    await expect(scan(photo.subarray(0, photo.length / 2))).rejects.toMatchObject({ code: 'unreadableFile' });
  });
});

describe('PDFs with a text layer', { timeout: 30_000 }, () => {
  test.each(Object.entries(INVOICES))('%s', async (_, receipt) => {
    expect(await scan(await toPdf(receipt))).toMatchObject(receipt.expected);
  });

  test('reads up to the page limit, and no further', async () => {
    const withPages = (count) =>
      toPdf({ paper: 'a4', text: `${'Sable  1,00\n---page---\n'.repeat(count - 1)}TOTAL TTC  90,00` });
    expect((await scan(await withPages(LIMITS.filePages))).totalTtc).toBe(9000);
    await expect(scan(await withPages(LIMITS.filePages + 1))).rejects.toMatchObject({ code: 'tooManyPages' });
  });

  test('refuses a corrupt one, and reads the next', async () => {
    await expect(scan(Buffer.from('%PDF-1.7 and nothing more'))).rejects.toMatchObject({
      code: 'unreadableFile',
    });
    expect(await scan(await toPdf(INVOICES.hire))).toMatchObject(INVOICES.hire.expected);
  });
});

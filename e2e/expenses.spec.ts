import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { monthOf, parisDay } from '../core/calendar/days';
import { sampleExpense } from '../dev/accounts/samples';
import { toPdf } from '../dev/samples/render';
import { TICKETS } from '../dev/samples/tickets';
import { button, field, tab } from './support/locators';
import { chooseFiles, downloadFrom } from './support/steps';
import { expect, test } from './support/test';

const RECEIPT = 'dev/samples/receipt.jpg';
const READING = { timeout: 60_000 };

const openExpenses = (page: Page) => tab(page, 'Expenses').click();
const storedFiles = async (app) => (await app.account.root.collection('media').get()).size;

const choose = (page: Page, source: string, file = RECEIPT) => chooseFiles(button(page, source), file);

const download = (page: Page, name: string | RegExp) => downloadFrom(button(page, name));

test('check 8: a receipt fills an editable form, and nothing is listed until it is saved', async ({
  start,
  page,
}) => {
  const app = await start({
    records: { expenses: [sampleExpense('POINT P', 104.52, { date: '2026-12-14', category: 'tools' })] },
  });
  await openExpenses(page);
  const blank = await sharp(RECEIPT).resize(200).threshold(1).blur(50).toBuffer();
  await choose(page, 'Scan a receipt', { name: 'blank.jpg', mimeType: 'image/jpeg', buffer: blank });
  await expect(page.getByRole('alert')).toContainText('No readable text', READING);
  await choose(page, 'Camera');

  await expect(field(page, 'Merchant')).toHaveValue('Point.P', READING);
  await expect(field(page, 'Date')).toHaveValue('14/12/2026');
  await expect(field(page, 'Total with tax')).toHaveValue('104.52');
  await expect(field(page, 'VAT')).toHaveValue('17.42');
  await expect(page.getByRole('radio', { name: 'Tools' })).toBeChecked();
  await expect(page.getByText('Already saved?')).toBeVisible();
  await app.expectAccessible();
  expect([await app.account.count('expenses'), await storedFiles(app)]).toEqual([1, 0]);

  await button(page, 'Back').click();
  await button(page, 'Keep the receipt').click();
  await expect(button(page, /POINT P/)).toBeVisible();
  await expect(button(page, /Point\.P/)).toBeHidden();
  await page.reload();
  await openExpenses(page);
  await button(page, /Receipt to finish/).click();
  await expect(field(page, 'Merchant')).toHaveValue('Point.P');
  await field(page, 'Merchant').fill('Point.P Nantes');
  await field(page, 'Total with tax').fill('110,52');
  await button(page, 'Save expense').click();

  await expect(button(page, /Point\.P Nantes/)).toContainText('€110.52');
  const saved = () => app.account.list('expenses', { merchant: 'Point.P Nantes' });
  await expect
    .poll(saved)
    .toMatchObject([{ date: '2026-12-14', totalTtc: 11052, vat: 1742, category: 'tools' }]);
  await expect
    .poll(async () => (await app.media.get((await saved())[0].receiptKey))?.type)
    .toBe('image/jpeg');
  expect(await app.account.list('usage')).toMatchObject([{ receiptScans: 1 }]);
});

test('check 9: March exports as three rows and five columns, offline too', async ({ start, page }) => {
  const expenses = [
    sampleExpense('Before', 1, { date: '2026-02-28' }),
    sampleExpense('Point.P', 120, { date: '2026-03-01', category: 'materials', receiptKey: 'receipt_a' }),
    sampleExpense('=Total', 60, { date: '2026-03-15', category: 'fuel' }),
    sampleExpense('Würth', -12, { date: '2026-03-31', category: 'tools' }),
    sampleExpense('After', 1, { date: '2026-04-01' }),
  ];
  const app = await start({ records: { expenses } });
  const photo = await readFile(RECEIPT);
  await app.media.put('receipt_a', photo, 'image/jpeg');
  await openExpenses(page);
  await button(page, 'Export').click();
  await button(page, 'Choose dates').click();
  await field(page, 'From').fill('1 March 2026');
  await field(page, 'To').fill('31/3/26');
  await button(page, 'Choose a month, quarter or year').click();
  await expect(page.getByText('3 expenses').last()).toBeVisible();
  await expect(page.getByText('€168.00').last()).toBeVisible();
  await app.expectAccessible();

  await app.setSwitches({ airplaneMode: true });
  expect((await download(page, 'Share CSV')).toString().split('\r\n')).toEqual([
    '\ufeffDate,Merchant,Category,Total with tax,VAT',
    '2026-03-01,Point.P,Materials,120.00,20.00',
    "2026-03-15,'=Total,Fuel,60.00,10.00",
    '2026-03-31,Würth,Tools,-12.00,-2.00',
    '',
  ]);
  await button(page, /Accountant’s pack/).click();
  await expect(page.getByRole('alert')).toContainText('Needs connection');

  await app.setSwitches({ airplaneMode: false });
  const pack = unzipSync(await download(page, /Accountant’s pack/));
  expect(Object.keys(pack)).toEqual(expect.arrayContaining(['expenses.csv', 'expense-summary.csv']));
  expect(photo.equals(pack['receipts/2026-03-01_point-p_120.00.jpg'])).toBe(true);
});

test('a photo taken offline survives a restart, and is read without overwriting what was typed', async ({
  start,
  page,
}) => {
  const app = await start();
  await openExpenses(page);
  await app.setSwitches({ airplaneMode: true });
  await choose(page, 'Library');
  await expect(page.getByRole('alert')).toContainText('Needs connection');

  await page.reload();
  await openExpenses(page);
  await button(page, /Receipt to finish/).click();
  await field(page, 'Merchant').fill('My merchant');
  await page.getByRole('radio', { name: 'Other' }).click();
  await app.setSwitches({ airplaneMode: false, media: 'failing' });
  await expect(field(page, 'Total with tax')).toHaveValue('104.52', READING);
  await button(page, 'Save expense').click();
  await expect(button(page, '1 change waiting to be sent')).toBeVisible();

  await page.reload();
  await app.setSwitches({ media: 'normal' });
  await expect.poll(() => storedFiles(app)).toBeGreaterThan(0);
  await expect
    .poll(() => app.account.list('expenses'))
    .toMatchObject([{ merchant: 'My merchant', category: 'other', totalTtc: 10452 }]);
});

test('with no camera and no scan left, a refund is typed, edited, deleted and brought back', async ({
  start,
  page,
}) => {
  const usage = [{ id: monthOf(parisDay(Date.now())), aiQuotes: 0, receiptScans: 150 }];
  const app = await start({ records: { usage }, switches: { cameraDenied: true } });
  await openExpenses(page);
  await button(page, 'Scan a receipt').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await choose(page, 'File', {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByRole('alert')).toContainText('This kind of file is not supported');

  await choose(page, 'File');
  await button(page.getByRole('dialog', { name: 'Plan limit reached' }), 'Type it instead').click(READING);
  await field(page, 'Merchant').fill('Cedeo');
  await field(page, 'Total with tax').fill('24');
  await field(page, 'VAT').fill('40');
  await button(page, 'Today').click();
  await page.getByRole('switch').click();
  await button(page, 'Save expense').click();
  await expect(page.getByText('The VAT is above the total.')).toBeVisible();
  await field(page, 'VAT').fill('4');
  await button(page, 'Save expense').click();

  await button(page, /Cedeo.*-€24\.00/).click();
  await field(page, 'Total with tax').fill('30');
  await button(page, 'Save expense').click();
  await button(page, /Cedeo.*-€30\.00/).click();
  await button(page, 'Delete expense').click();
  await expect(page.getByText('Empty the glovebox')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Cedeo/)).not.toContainText('On this phone only');
  expect(await app.account.list('expenses')).toMatchObject([{ totalTtc: -3000, vat: -400 }]);
  await expect.poll(() => storedFiles(app)).toBeGreaterThan(0);
});

test('a PDF is shown beside its fields, and a damaged one is not kept', async ({ start, page }) => {
  await start();
  await openExpenses(page);
  const buffer = Buffer.from(await toPdf(TICKETS.counter));
  const pdf = { name: 'invoice.pdf', mimeType: 'application/pdf', buffer };
  await choose(page, 'File', { ...pdf, buffer: buffer.subarray(0, 200) });
  await expect(page.getByRole('alert')).toContainText('damaged', READING);
  await button(page, 'Back').click();
  await expect(button(page, 'Scan a receipt')).toBeVisible();
  await expect(button(page, /Receipt to finish/)).toBeHidden();

  await choose(page, 'File', pdf);
  await expect(field(page, 'Total with tax')).toHaveValue('104.52', READING);
  await expect(page.getByRole('img', { name: 'Receipt' })).toHaveJSProperty('complete', true);
});

test('a receipt stopped by the scan limit is read after the upgrade', async ({ start, page }) => {
  const usage = { id: monthOf(parisDay(Date.now())), aiQuotes: 0, receiptScans: 30 };
  await start({ profile: 'atLimit', records: { usage: [usage] } });
  await openExpenses(page);
  await choose(page, 'Scan a receipt');
  await button(page, 'Upgrade to Pro').click(READING);
  await button(page, 'Switch to Pro').click();
  await expect(field(page, 'Total with tax')).toHaveValue('104.52', READING);
});

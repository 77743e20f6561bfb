import { sampleCatalogItem, sampleClient, sampleLine, sampleQuote } from '../dev/accounts/samples';
import { button, field, figure, tab } from './support/locators';
import { openQuote } from './support/steps';
import { expect, test } from './support/test';

test('check 3: changing a quantity from 2 to 3 gives €300, €60 and €360', async ({ start, page }) => {
  const quote = sampleQuote();
  const app = await start({ records: { quotes: [quote] } });
  await openQuote(page);
  await button(page, /Paint the walls/).click();
  const sheet = page.getByRole('dialog', { name: 'Edit line' });

  await field(sheet, 'Quantity').fill('2,5');
  await expect(figure(sheet, 'Total before tax')).toContainText('€250.00');
  await field(sheet, 'Quantity').fill('0');
  await button(sheet, 'Done').click();
  await expect(sheet.getByRole('alert')).toHaveText('Enter a number above zero.');
  await expect(figure(sheet, 'Total before tax')).toContainText('€200.00');
  await field(sheet, 'Quantity').fill('999999');
  await expect(sheet.getByText('The total cannot exceed €10 million')).toBeVisible();
  await field(sheet, 'Quantity').fill('3');
  await app.expectAccessible();
  await button(sheet, 'Done').click();

  await expect(sheet).toBeHidden();
  await expect(figure(page, 'Total before tax')).toContainText('€300.00');
  await expect(figure(page, 'VAT 20%')).toContainText('€60.00');
  await expect(figure(page, 'Total with tax')).toContainText('€360.00');
  await expect.poll(async () => (await app.account.get('quotes', quote.id))?.totals.ttc).toBe(36000);
});

test('check 11: a line edited in airplane mode is kept, then synced', async ({ start, page }) => {
  const quote = sampleQuote();
  const app = await start({ records: { quotes: [quote] } });
  const priceOnServer = async () => (await app.account.get('quotes', quote.id))?.lines[0]?.unitPrice;
  await openQuote(page);

  await app.setSwitches({ airplaneMode: true });
  await button(page, /Paint the walls/).click();
  await field(page, 'Price before tax').fill('1 250,50');
  await button(page, 'Done').click();
  await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();

  await page.reload();
  await openQuote(page);
  await expect(figure(page, 'Total before tax')).toContainText('€2,501.00');
  expect(await priceOnServer()).toBe(10000);

  await app.setSwitches({ airplaneMode: false });
  await expect.poll(priceOnServer).toBe(125050);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('a manual quote takes a new client, lines, a VAT rate and terms; an empty one is not kept', async ({
  start,
  page,
}) => {
  const app = await start({ records: { catalogItems: [sampleCatalogItem('Paint labour', 25)] } });
  const sheet = page.getByRole('dialog');
  await tab(page, 'Quotes').click();
  await button(page, 'New quote').click();
  await button(page, 'Back').click();
  await button(page, 'New quote').click();

  await field(page, 'Title').fill('Hallway');
  await button(page, /Choose a client/).click();
  await sheet.getByRole('searchbox').fill('Nadia Roux');
  await button(sheet, /Create “Nadia Roux”/).click();
  await button(sheet, 'Add client').click();

  await button(page, 'Add a line').click();
  await field(sheet, 'Description').fill('pai');
  await button(sheet, /Paint labour/).click();
  await field(sheet, 'Quantity').fill('20');
  await button(sheet, 'Done').click();
  await expect(button(page, /Paint labour/)).toContainText('Catalogue');

  await page.getByRole('radio', { name: '20%' }).click();
  await button(page, /Terms and options/).click();
  await field(sheet, 'Discount').fill('10');
  await button(sheet, 'Done').click();

  await expect
    .poll(() => app.account.list('quotes'))
    .toMatchObject([
      { title: 'Hallway', recipient: { name: 'Nadia Roux' }, totals: { ht: 45000, ttc: 54000 } },
    ]);
  await expect.poll(() => app.account.list('clients')).toMatchObject([{ name: 'Nadia Roux' }]);
});

test('an AI draft explains its lines, learns a price, is reordered and is confirmed', async ({
  start,
  page,
}) => {
  const prepared = { aiGenerated: true, type: 'labour', unit: 'm²' } as const;
  const quote = sampleQuote({
    lines: [
      sampleLine('Walls', 35, 20, {
        ...prepared,
        priceOrigin: 'priceBook',
        priceBookKey: 'painting.walls:labour',
        workings: '14 × 2.5 m = 35 m²',
      }),
      sampleLine('Mural', 4, 0, { ...prepared, priceOrigin: 'needed' }),
    ],
  });
  const app = await start({ theme: 'dark', records: { quotes: [quote] } });
  const sheet = page.getByRole('dialog');
  await openQuote(page);
  await expect(page.getByText('Prepared by AI – check before sending')).toBeVisible();
  await app.expectAccessible();

  await button(page, /^Walls/).click();
  await expect(sheet).toContainText('14 × 2.5 m = 35 m²');
  await field(sheet, 'Price before tax').fill('24');
  await button(sheet, 'Save this price to the catalogue').click();
  await expect(sheet).toContainText('The price in your catalogue.');
  await field(sheet, 'Price before tax').fill('30');
  await button(sheet, 'Use the catalogue price: €24.00').click();
  await expect(field(sheet, 'Price before tax')).toHaveValue('24.00');
  await button(sheet, 'Done').click();

  await button(page, 'Send').click();
  await expect(field(sheet, 'Description')).toHaveValue('Mural');
  await button(sheet, 'Close').click();
  await button(page, /1 line needs a price/).click();
  await field(sheet, 'Price before tax').fill('90');
  await button(sheet, 'Done').click();

  await button(page, 'Reorder').click();
  await button(page, 'Move Mural up').click();
  await button(page, 'Delete Mural').click();
  await button(page, 'Undo').click();
  await button(page, 'I have checked this quote').click();

  await expect
    .poll(() => app.account.get('quotes', quote.id))
    .toMatchObject({
      reviewed: true,
      lines: [
        { description: 'Mural', unitPrice: 9000, priceOrigin: 'manual' },
        { description: 'Walls', unitPrice: 2400, priceOrigin: 'catalogue' },
      ],
    });
  await expect
    .poll(() => app.account.list('catalogItems'))
    .toMatchObject([{ name: 'Walls', unitPrice: 2400, priceBookKey: 'painting.walls:labour' }]);
});

test('at the client limit, a quote goes to a one-off recipient', async ({ start, page }) => {
  const quote = sampleQuote();
  const clients = Array.from({ length: 100 }, (_, index) => sampleClient({ name: `Client ${index}` }));
  const app = await start({ profile: 'atLimit', records: { quotes: [quote], clients } });
  await openQuote(page);
  await button(page, /Choose a client/).click();
  await button(page, 'New client').click();
  await field(page, 'Name').fill('Paul Perrin');
  await button(page, 'Add client').click();
  await expect(page.getByText('The Pro plan has no limit.')).toBeVisible();
  await button(page, 'For this quote only').click();

  await expect
    .poll(() => app.account.get('quotes', quote.id))
    .toMatchObject({ clientId: null, recipient: { name: 'Paul Perrin' } });
});

test('the list searches, filters, deletes a draft with undo and duplicates a signed quote', async ({
  start,
  page,
}) => {
  const client = sampleClient({ name: 'Hélène Lefèvre' });
  const signed = sampleQuote({ client, title: 'Kitchen', number: 'Q-2027-0001', status: 'accepted' });
  const app = await start({ records: { clients: [client], quotes: [signed, sampleQuote()] } });
  const draft = button(page, /Bedroom repaint/);
  await tab(page, 'Quotes').click();

  await page.getByRole('radio', { name: 'Draft 1' }).click();
  await app.expectAccessible();
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(draft).toBeHidden();
  await button(page, 'Undo').click();

  await draft.dragTo(draft, {
    sourcePosition: { x: 280, y: 30 },
    targetPosition: { x: 40, y: 30 },
    steps: 8,
    force: true,
  });
  await button(page, 'Delete').click();
  await expect(draft).toBeHidden();
  await button(page, 'Undo').click();
  await expect(draft).toBeVisible();

  await page.getByRole('radio', { name: 'All 2' }).click();
  await page.getByRole('searchbox').fill('helene');
  await expect(draft).toBeHidden();
  await button(page, /Kitchen/).click();
  await expect(page.getByText('Signed and locked')).toBeVisible();
  await expect(field(page, 'Title')).not.toBeEditable();
  await expect(button(page, /Paint the walls|Add a line/)).toHaveCount(0);
  await button(page, 'Duplicate').click();
  await expect(button(page, /Paint the walls/)).toBeVisible();
  await expect.poll(() => app.account.list('quotes')).toHaveLength(3);
});

test('the catalogue is filled from the price book and by hand, searched, edited and pruned', async ({
  start,
  page,
}) => {
  const app = await start();
  const prices = async () =>
    (await app.account.list('catalogItems')).map(({ unitPrice }) => unitPrice).sort();
  await tab(page, 'More').click();
  await button(page, /^Catalogue/).click();

  await button(page, 'A catalogue in a minute').click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('textbox', { name: /^Price:/ }).fill('31,5');
  await app.expectAccessible();
  await button(page, 'Add 1 item').click();

  await button(page, 'Add an item').click();
  await field(page, 'Name').fill('Déplacement');
  await button(page, 'Save').click();
  await expect(page.getByText('This field is required.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Price before tax').fill('40');
  await button(page, 'Save').click();

  await page.getByRole('searchbox').fill('deplace');
  await button(page, /Déplacement/).click();
  await field(page, 'Price before tax').fill('45');
  await button(page, 'Save').click();
  await button(page, /Déplacement.*€45.00/).click();
  await button(page, 'Delete item').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'Undo').click();
  await expect.poll(prices).toEqual([3150, 4500]);
});

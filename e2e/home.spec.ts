import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { sampleCatalogItem } from '../dev/accounts/samples';
import type { App } from './support/app';
import { button, field, figure } from './support/locators';
import { chooseFiles } from './support/steps';
import { expect, test } from './support/test';

const BEDROOM = 'repaint 20 m² bedroom walls, two coats';

const description = (page: Page) => field(page, 'Job description');
const aiBanner = (page: Page) => page.getByText('Prepared by AI – check before sending');
const euros = (cents: number) =>
  (cents / 100).toLocaleString('en-GB', { style: 'currency', currency: 'EUR' });
const aiQuotesUsed = async (app: App) => (await app.account.list('usage'))[0]?.aiQuotes ?? 0;

async function generate(page: Page, text: string) {
  await description(page).fill(text);
  await button(page, 'Generate quote').click();
}

async function dictateHandsFree(app: App, scope: Page | Locator, words: string, heard: () => Promise<void>) {
  await app.setSwitches({ scriptedSpeech: words });
  // As a screen reader presses it: a busy machine could stretch a real tap into a hold.
  await button(scope, 'Dictate').dispatchEvent('click');
  await heard();
  await button(scope, 'Stop dictating').click();
}

test('check 1: a typed job becomes an AI draft with labour, supplies and the right totals', async ({
  start,
  page,
}) => {
  const app = await start({ profile: 'new' });
  await description(page).fill(BEDROOM);
  await expect(page.getByRole('list', { name: 'Understood so far' })).toContainText(/20\sm²/);
  await app.expectAccessible();
  await button(page, 'Generate quote').click();

  await expect(aiBanner(page)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Labour' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Supplies' })).toBeVisible();
  const [{ lines }] = await app.account.list('quotes');
  const beforeTax = lines.reduce((sum, line) => sum + Math.round((line.qty * line.unitPrice) / 1000), 0);
  const vat = Math.round(beforeTax / 5);
  await expect(figure(page, 'Total before tax')).toContainText(euros(beforeTax));
  await expect(figure(page, 'VAT 20%')).toContainText(euros(vat));
  await expect(figure(page, 'Total with tax')).toContainText(euros(beforeTax + vat));

  await button(page, 'Back').click();
  await expect(description(page)).toHaveValue('');
  await expect(button(page, /Draft/)).toContainText(euros(beforeTax + vat));
});

test('check 2: dictated paint labour takes the catalogue’s €25, with its badge', async ({ start, page }) => {
  const scriptedSpeech =
    'so for this job we have paint labour for the bedroom walls about thirty square metres in all';
  await start({
    records: { catalogItems: [sampleCatalogItem('Paint labour', 25)] },
    switches: { scriptedSpeech },
  });
  await button(page, 'Dictate').hover();
  await page.mouse.down();
  await expect(page.getByText('Release to finish')).toBeVisible();
  await expect(page.getByText(scriptedSpeech)).toBeVisible();
  await expect(page.getByRole('timer')).not.toContainText('0:00');
  await page.mouse.up();

  await expect(description(page)).toHaveValue(scriptedSpeech);
  await button(page, 'Generate quote').click();
  await expect(button(page, /€25\.00.*Catalogue/)).toContainText('€750.00');
});

test('check 10: at the plan’s limit Generate offers an upgrade, and a manual quote still works', async ({
  start,
  page,
}) => {
  const app = await start({ profile: 'atLimit' });
  await generate(page, BEDROOM);
  await expect(button(page, 'Upgrade to Pro')).toBeVisible();
  await button(page, 'Manual entry').click();

  await button(page, 'Add a line').click();
  const sheet = page.getByRole('dialog', { name: 'New line' });
  await field(sheet, 'Description').fill('Paint the walls');
  await field(sheet, 'Price before tax').fill('400');
  await button(sheet, 'Done').click();
  await expect
    .poll(() => app.account.list('quotes', { transcript: BEDROOM }))
    .toMatchObject([{ generationId: null, totals: { ht: 40_000 } }]);
  expect(await aiQuotesUsed(app)).toBe(30);
});

test('a question is answered aloud, further work is added, and a skipped question leaves its flag', async ({
  start,
  page,
}) => {
  const app = await start({ theme: 'dark' });
  await generate(page, 'repaint the walls');
  const questions = page.getByRole('dialog', { name: 'Refine the quote' });
  await expect(questions.getByText('Question 1 of 1')).toBeVisible();
  await app.expectAccessible();
  await dictateHandsFree(app, questions, '47 m²', () =>
    expect(questions.getByRole('textbox')).toHaveValue('47 m²'),
  );
  await button(questions, 'Answer').click();
  await expect(questions).toBeHidden();
  await expect(button(page, /47\sm²/).first()).toBeVisible();

  await app.setSwitches({ scriptedSpeech: 'tile the kitchen floor' });
  await button(page, 'Dictate more work').click();
  const more = page.getByRole('dialog', { name: 'Add work' });
  await expect(more).toContainText('tile the kitchen floor');
  await button(more, 'Stop dictating').click();
  await button(more, 'Add to quote').click();
  await button(page, /1 question could change the price/).click();
  await button(questions, 'Skip').click();
  await expect(button(page, /tiles.*assumed/).first()).toBeVisible();
  expect(await aiQuotesUsed(app)).toBe(1);
});

test('offline, the text and six photos wait through a restart, and a plan then gives the area', async ({
  start,
  page,
}) => {
  const app = await start();
  await description(page).fill('tile the kitchen floor');
  await app.setSwitches({ airplaneMode: true });
  const plan = `<svg width="600" height="400"><rect width="600" height="400" fill="white" stroke="black" stroke-width="20"/>
    <text x="90" y="210" font-size="48" font-family="sans-serif">Kitchen 13,5 m2</text></svg>`;
  const file = {
    name: 'plan.png',
    mimeType: 'image/png',
    buffer: await sharp(Buffer.from(plan)).png().toBuffer(),
  };
  await chooseFiles(button(page, 'Choose photos'), Array(7).fill(file));
  await expect(page.getByText('A quote holds 6 photos at most.')).toBeVisible();
  await expect(button(page, /Remove photo/)).toHaveCount(6);
  for (let number = 6; number > 1; number--)
    await button(page, `Remove photo ${number}`).dispatchEvent('click');

  await button(page, 'Generate quote').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Needs connection' })).toBeVisible();
  await page.reload();
  await expect(description(page)).toHaveValue('tile the kitchen floor');
  await expect(button(page, /Remove photo/)).toHaveCount(1);

  await app.setSwitches({ airplaneMode: false });
  await button(page, 'Generate quote').click();
  await expect(aiBanner(page)).toBeVisible();
  await expect(button(page, /Photo 1.*13\.5/)).toBeVisible();
  expect((await app.account.list('quotes'))[0].lines.map(({ qty }) => qty)).toContain(13_500);
});

test('with no microphone and a failing server, the user is told why and loses nothing', async ({
  start,
  page,
}) => {
  const app = await start({
    switches: { microphoneDenied: true, scriptedSpeech: 'unheard', generation: 'failing' },
  });
  await button(page, 'Dictate').click();
  await expect(page.getByText('Cordeau needs the microphone')).toBeVisible();
  await button(page, 'Open settings').click();
  await description(page).fill('repaint 20 m² bedroom walls,');
  await dictateHandsFree(app, page, 'two coats', () => expect(page.getByText(BEDROOM)).toBeVisible());
  await expect(description(page)).toHaveValue(BEDROOM);

  await app.setSwitches({ noRecogniser: true });
  await button(page, 'Dictate').click();
  await expect(page.getByText('Dictation is not available on this phone.')).toBeVisible();

  await button(page, 'Generate quote').click();
  await expect(button(page, 'Manual entry')).toBeVisible();
  await expect(description(page)).toHaveValue(BEDROOM);
  expect(await aiQuotesUsed(app)).toBe(0);
  await app.setSwitches({ generation: 'normal' });
  await button(page, 'Retry').click();
  await expect(aiBanner(page)).toBeVisible();
});

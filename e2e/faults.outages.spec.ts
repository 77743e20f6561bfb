import { LIMITS } from '../core/limits';
import { jobAt } from './faults/job';
import { badNetwork } from './faults/network';
import { perform, pickPhoto, see, seeTyped, type Step } from './faults/steps';
import { wholeAccountCached } from './support/device';
import { button } from './support/locators';
import { expect, test } from './support/test';

const seeDocument =
  (text: RegExp): Step =>
  (page) =>
    expect(page.getByTitle('Document preview').contentFrame().getByRole('main')).toContainText(text);

const WHOLE_ACCOUNT: Step[][] = [
  [see('Bedroom repaint')],
  ['Quotes', /Bedroom repaint/, see('Signed by'), 'Preview PDF', seeDocument(/Q-\d{4}-0001/), 'Back', 'Back'],
  [
    'Invoices',
    /F-\d{4}-0001/,
    see('Cash'),
    see('€200.00'),
    'Preview PDF',
    seeDocument(/F-\d{4}-0001/),
    'Back',
    'Back',
  ],
  ['Clients', /^Claire Fontaine/, see('Tilleuls'), 'Back'],
  ['Expenses', /Cedeo/, seeTyped({ 'Total with tax': '12.00' }), 'Back'],
  ['More', /^Catalogue/, /Call-out/, seeTyped({ 'Price before tax': '25.00' }), 'Close', 'Back'],
  [/^Activity/, /Outstanding €200.00/, see(/F-\d{4}-0001/), 'Back', 'Back'],
  [/^Follow-ups/, see('Nobody to chase'), 'Back'],
  [/^Business profile/, seeTyped({ 'Business name': 'Marchand Peinture' }), 'Back'],
  [/^Numbering/, see(/F-\d{4}-0002/)],
];

for (const network of ['no signal', 'a signal that carries nothing']) {
  test(`a cold start with ${network} shows every list and record, opened before or not`, async ({
    start,
    page,
  }) => {
    const app = await start(await jobAt('partlyPaid'));
    await wholeAccountCached(page);
    const { origin } = new URL(page.url());
    if (network === 'no signal') await app.setSwitches({ airplaneMode: true });
    await page.route(
      (url) => url.origin !== origin,
      () => undefined,
    );
    await page.reload();
    await perform(page, WHOLE_ACCOUNT.flat());
  });
}

test('a generation that is silent for 60 s keeps the text, and Retry finds the draft', async ({
  start,
  page,
}) => {
  const typed = { 'Job description': 'repaint 20 m² bedroom walls, two coats' };
  await page.clock.install();
  const app = await start();
  const network = await badNetwork(page, /\/generateQuote$/);
  await network.next('late', () => perform(page, [typed, 'Generate quote']));
  await page.clock.fastForward(LIMITS.generationSeconds * 1000);
  await perform(page, [see('That took too long'), see('Manual entry'), seeTyped(typed)]);

  await network.next('delivered', () => perform(page, ['Retry', see('Prepared by AI')]));
  expect(await app.account.list('usage')).toMatchObject([{ aiQuotes: 1 }]);
});

test('with billing down the plan holds; a failing media store needs connection, and a slow one shows progress', async ({
  start,
  page,
}) => {
  const app = await start({ switches: { billing: 'failing', media: 'failing' } });
  await perform(page, ['More', /^Branding/, pickPhoto('Add a logo'), see('Needs connection')]);
  await app.setSwitches({ media: 'slow', slowMs: 2000 });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(button(page, /waiting to be sent/)).toBeHidden();
  expect(await app.media.get((await app.account.business()).logoKey)).not.toBeNull();
});

test('a send that is repeated after a restart, while the mail server is still slow, mails once', async ({
  start,
  page,
}) => {
  const { account, server } = await jobAt();
  await start({ account, switches: { mail: 'slow', slowMs: 6000 } });
  const network = await badNetwork(page, /\/sendQuote$/);
  const send = ['Quotes', /Bedroom repaint/, 'Send', seeTyped({ Subject: /Quote/i }), 'Send'];
  await Promise.all([page.waitForRequest(/\/sendQuote$/), perform(page, send)]);
  await page.reload();
  await network.next('delivered', () => perform(page, send));
  const done = { mail: [{}], quotes: [{ status: 'sent' }] };
  expect(await server(done)).toMatchObject(done);
});

import type { Page } from '@playwright/test';
import { SAMPLE_BUSINESS, sampleClient } from '../dev/accounts/samples';
import { inbox } from '../dev/inbox/client';
import { button, field, shown, tab } from './support/locators';
import { expect, test } from './support/test';

async function holdAndSay(page: Page, words: string) {
  await button(page, 'Dictate').hover();
  await page.mouse.down();
  await expect(page.getByText(words)).toBeVisible();
  await page.mouse.up();
}

test('five taps lead from the microphone to a sent quote, past several questions', async ({
  start,
  page,
}) => {
  const client = sampleClient();
  const scriptedSpeech = 'for Claire Fontaine repaint the bedroom walls and tile the kitchen floor';
  await start({ records: { clients: [client] }, switches: { scriptedSpeech } });
  await holdAndSay(page, scriptedSpeech);

  await button(page, 'Generate quote').click();
  await button(page, 'Skip all').click();
  await button(page, 'Send').click();
  await button(page.getByRole('dialog'), 'I have checked this quote').click();
  await expect(field(page, 'Recipient’s email')).toHaveValue(client.email);
  await button(page, 'Send').click();

  await expect(shown(page, `Sent to ${client.email}`)).toBeVisible();
  expect(await inbox.messagesTo(client.email)).toHaveLength(1);
});

test('a client who was only named joins the directory, with the email that the quote went to', async ({
  start,
  page,
}) => {
  const { email } = sampleClient();
  const app = await start();
  await field(page, 'Job description').fill('For Mrs Harper, repaint 20 m² of bedroom walls');
  await button(page, 'Generate quote').click();
  await expect(button(page, /Mrs Harper.*Address to add/)).toBeVisible();
  await button(page, 'I have checked this quote').click();
  await button(page, 'Send').click();
  await field(page, 'Recipient’s email').fill(email);
  await button(page, 'Send').click();

  await expect.poll(() => app.account.list('clients')).toMatchObject([{ name: 'Mrs Harper', email }]);
  await button(page, 'Send again').click();
  await expect(field(page, 'Recipient’s email')).toHaveValue(email);
  await expect(field(page, 'Subject')).toHaveValue(/^Your quote –/);
});

test('a quote dictated from a client’s page is addressed to them', async ({ start, page }) => {
  const clients = [sampleClient(), sampleClient({ name: 'Paul Porte' })];
  const scriptedSpeech = 'repaint 20 square metres of walls';
  const app = await start({ records: { clients }, switches: { scriptedSpeech } });
  for (const { name } of clients) {
    await tab(page, 'Clients').click();
    await button(page, new RegExp(`^${name}`)).click();
    await button(page, 'Dictate a quote').click();
  }
  await holdAndSay(page, scriptedSpeech);
  await button(page, 'Generate quote').click();

  await expect
    .poll(() => app.account.list('quotes'))
    .toMatchObject([{ clientId: clients[1].id, lines: [{ qty: 20_000 }, { type: 'supply' }] }]);
});

test('without VAT, a quote is edited with no word of tax, and a kept price holds no 0 % rate', async ({
  start,
  page,
}) => {
  const app = await start({
    locale: 'fr',
    records: { business: [{ ...SAMPLE_BUSINESS, vatMode: 'exempt' }] },
  });
  await field(page, 'Description du chantier').fill('repeindre 20 m² de murs à 25 € le m²');
  await button(page, 'Générer le devis').click();
  await button(page, /^Peinture des murs.*25,00/).click();

  await expect(page.getByRole('dialog', { name: 'Modifier la ligne' })).toContainText('Total net');
  await expect(page.locator('body')).not.toContainText(/HT|TTC|TVA/, { useInnerText: true });

  await button(page, 'Enregistrer ce prix au catalogue').click();
  await expect
    .poll(() => app.account.list('catalogItems'))
    .toMatchObject([{ vatRate: SAMPLE_BUSINESS.defaultVat }]);
});

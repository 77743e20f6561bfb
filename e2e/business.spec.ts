import { drawnPng } from '../dev/harness/signing';
import { button, field, figure, radio, shown, tab } from './support/locators';
import { drawSignature } from './support/signature';
import { chooseFiles } from './support/steps';
import { expect, test } from './support/test';

test('the profile points out a mistyped SIRET, suggests the VAT number, and numbering can carry on', async ({
  start,
  page,
}) => {
  const app = await start({ profile: 'new' });
  await tab(page, 'More').click();
  await button(page, /^Business profile/).click();
  await field(page, 'Business name').fill('Atelier Bleu');
  await field(page, 'Registration number (SIRET)').fill('123 456 782 00001');
  await expect(shown(page, /looks mistyped/)).toBeVisible();
  await field(page, 'Registration number (SIRET)').fill('123 456 782 00010');
  await radio(page, 'No').click();
  await expect(field(page, /^VAT number/)).toHaveValue('');
  await radio(page, 'Yes').click();
  await app.expectAccessible();
  await button(page, 'Save').click();
  await expect
    .poll(() => app.account.business())
    .toMatchObject({ name: 'Atelier Bleu', registrationNo: '12345678200010', vatNo: 'FR11123456782' });

  await button(page, /^Numbering/).click();
  await field(figure(page, 'Next invoice'), 'Start at number').fill('43');
  await button(page, 'Save').click();
  await expect(figure(page, 'Next invoice')).toContainText(/F-\d{4}-0043/);
});

test('template, colour, logo and signature reach the preview and the server', async ({ start, page }) => {
  const app = await start();
  await tab(page, 'More').click();
  await button(page, /^Branding/).click();
  await radio(page, 'Banner').click();
  await radio(page, 'Teal').click();

  await chooseFiles(button(page, 'Add a logo'), {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await drawnPng(),
  });
  await button(page, 'Draw my signature').click();
  await drawSignature(page);
  await button(page, 'Save').click();

  await expect(page.frameLocator('iframe').locator('img')).toHaveCount(2);
  await expect
    .poll(() => app.account.business())
    .toMatchObject({
      template: 'C',
      accentHex: '#0F766E',
      logoKey: expect.any(String),
      signatureKey: expect.any(String),
    });
  const { signatureKey } = await app.account.business();
  await expect.poll(async () => (await app.media.get(signatureKey))?.type).toBe('image/png');
  await app.expectAccessible();
});

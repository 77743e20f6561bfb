import { sampleClient, sampleSubscription } from '../dev/accounts/samples';
import { button, field, tab } from './support/locators';
import { expect, test } from './support/test';

test('the 100th client is added, found, edited, deleted and restored; the 101st gets the upgrade prompt', async ({
  start,
  page,
}) => {
  const clients = Array.from({ length: 99 }, (_, index) => sampleClient({ name: `Client ${index}` }));
  const app = await start({
    records: { clients, subscription: [sampleSubscription({ plan: 'essential' })] },
  });
  const stored = () => app.account.list('clients', { name: 'Éloïse Lecœur' });
  await tab(page, 'Clients').click();
  await button(page, 'New client').click();
  await field(page, 'Name').fill('Éloïse Lecœur');
  await field(page, 'Phone').fill('06 39 98 77 01');
  await app.expectAccessible();
  await button(page, 'Save').click();

  await page.getByRole('searchbox').fill('eloise 0639987701');
  await expect(button(page, /^Call /)).toHaveCount(1);
  await button(page, /^Éloïse/).click();
  await button(page, 'Edit client').click();
  await field(page, 'Notes').fill('Door code 4521');
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject([{ notes: 'Door code 4521' }]);

  await button(page, 'Delete client').click();
  await button(page, 'Undo').click();
  await expect(button(page, /^Éloïse/)).toBeVisible();

  await button(page, 'New client').click();
  await field(page, 'Name').fill('One too many');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('100 clients');
  await expect.poll(stored).toHaveLength(1);
});

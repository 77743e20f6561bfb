import { tab } from './support/locators';
import { expect, test } from './support/test';

test('the dev menu keeps its switches over a restart, and lapses the plan', async ({ start, page }) => {
  const app = await start({ devMenu: true });
  await expect(tab(page, 'Home')).toBeVisible();
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('checkbox', { name: 'Camera denied' }).check();

  await page.reload();
  await expect(tab(page, 'Home')).toBeVisible();
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await expect(page.getByRole('checkbox', { name: 'Camera denied' })).toBeChecked();

  await page.getByRole('button', { name: 'Lapse my plan' }).click();
  await expect.poll(() => app.account.list('subscription')).toMatchObject([{ status: 'canceled' }]);
});

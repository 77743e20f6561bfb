import type { Page } from '@playwright/test';
import { openPhone } from '../../e2e/support/drive';
import { button, radio, shown, tab } from '../../e2e/support/locators';
import type { DevAccount } from '../accounts/createAccount';
import { CLIENTS } from '../accounts/painter/clients';

const JOB =
  'Repaint the bedroom for Claire Fontaine, 4 by 3.5 metres and 2.5 high, walls and ceiling, two coats, in good condition';
const ANIMATION_MS = 1500;

async function capture(page: Page, colorScheme: 'light' | 'dark'): Promise<Buffer> {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_MS);
  return page.screenshot();
}

/** An account of its own, since the painter's catalogue would put French lines in an English draft. */
export async function captureDrafting(): Promise<Buffer[]> {
  const { page } = await openPhone({
    deviceScaleFactor: 2,
    records: { clients: [CLIENTS.fontaine] },
    switches: { scriptedSpeech: JOB },
  });
  await button(page, 'Dictate').dispatchEvent('click');
  await page.getByText(JOB).waitFor();
  const dictation = await capture(page, 'dark');
  await button(page, 'Stop dictating').click();
  await button(page, 'Generate quote').click();
  await shown(page, /^Prepared by AI/).waitFor();
  return [dictation, await capture(page, 'light')];
}

export async function captureRecords(account: DevAccount): Promise<Buffer[]> {
  const { page } = await openPhone({ account, deviceScaleFactor: 2 });
  await tab(page, 'Quotes').click();
  const quotes = await capture(page, 'dark');
  await tab(page, 'Expenses').click();
  const expenses = await capture(page, 'dark');
  await tab(page, 'More').click();
  await button(page, /^Activity/).click();
  await radio(page, 'Quarter').click();
  await button(page, 'Earlier period').click();
  return [quotes, await capture(page, 'light'), expenses];
}

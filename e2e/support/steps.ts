import type { FileChooser, Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { button, tab } from './locators';

/** By default, `sampleQuote`. */
export async function openQuote(page: Page, title = /Bedroom repaint/): Promise<void> {
  await tab(page, 'Quotes').click();
  await button(page, title).click();
}

export async function chooseFiles(
  control: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}

export async function downloadFrom(control: Locator): Promise<Buffer> {
  const [file] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await file.path());
}

import { expect, type Page } from '@playwright/test';
import { button, field, radio, tab } from '../support/locators';
import { chooseFiles } from '../support/steps';

/** A name is pressed, and `{ label: text }` is typed. */
export type Step = string | RegExp | Record<string, string> | ((page: Page) => Promise<unknown>);

export async function perform(page: Page, steps: Step[] = []): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'function') await step(page);
    else if (typeof step === 'string' || step instanceof RegExp)
      await button(page, step).or(tab(page, step)).or(radio(page, step)).last().click();
    else for (const [label, text] of Object.entries(step)) await field(page, label).first().fill(text);
  }
}

export const inDialog = (name: string) => (page: Page) => button(page.getByRole('dialog'), name).click();

export const pickPhoto = (source: string) => (page: Page) =>
  chooseFiles(button(page, source), 'dev/samples/receipt.jpg');

export const see = (text: string | RegExp) => (page: Page) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export const seeTyped = (typed: Record<string, string | RegExp>) => async (page: Page) => {
  for (const [label, text] of Object.entries(typed))
    await expect(field(page, label).first()).toHaveValue(text);
};

export const seeChosen = (name: string) => (page: Page) => expect(radio(page, name)).toBeChecked();

import { expect, type Locator } from '@playwright/test';
import { LOCALES, type Locale } from '../../core/text/locale';
import { i18n } from '../../src/i18n';
import type { TabParams } from '../../src/navigation/routes';
import type { App } from '../support/app';
import { button, tab } from '../support/locators';

type Name = string | RegExp;

// In any language, since the client's screens are in the quote's.
const WAYS_OUT = LOCALES.flatMap((lng) =>
  (['back', 'close', 'cancel'] as const).map((way) => i18n.t(`common.${way}`, { lng })),
);
const WAY_OUT = new RegExp(`^(${WAYS_OUT.join('|')})$`);

/** Moves through the app in either language, and calls `inspect` at each stop once it has loaded. */
export function guideThrough(app: App, locale: Locale, inspect: (stop: string) => Promise<void>) {
  const { page } = app;
  const t = i18n.getFixedT(locale);
  const heading = (name: Name) => page.getByRole('heading', { name, exact: true }).last();
  const dialog = page.locator('[aria-modal=true]');

  const press = (target: Name | Locator) =>
    (typeof target === 'string' || target instanceof RegExp ? button(page, target).last() : target).click();

  async function stopAt(stop: Name, landmark = heading(stop)) {
    await expect(landmark).toBeVisible();
    await expect(page.getByLabel(t('common.loading')).filter({ visible: true })).toHaveCount(0);
    await inspect(String(stop));
  }

  /** Opens a screen, sheet or dialog, does `inside` there, and comes back. */
  async function visit(opener: Name | Locator, title: Name, inside?: () => Promise<unknown>) {
    await press(opener);
    await stopAt(title);
    const isOverlay = await dialog.isVisible();
    await inside?.();
    await press(button(isOverlay ? dialog : page, WAY_OUT).last());
    await expect(heading(title)).toBeHidden();
  }

  return {
    app,
    page,
    t,
    press,
    stopAt,
    visit,
    /** A row or card, by a part of what it says. */
    row: (name: Name) => page.getByRole('button', { name }).first(),
    openTab: (name: keyof TabParams) => tab(page, t(`common.tabs.${name}`)).click(),
  };
}

export type Guide = ReturnType<typeof guideThrough>;

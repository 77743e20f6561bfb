import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

const named = (role: Parameters<Scope['getByRole']>[0]) => (scope: Scope, name: string | RegExp) =>
  scope.getByRole(role, { name, exact: true });

export const button = named('button');
export const field = named('textbox');
export const figure = named('group');
export const radio = named('radio');
export const tab = named('tab');

/** Screens under the one in view stay in the page. */
export const shown = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true }).last();

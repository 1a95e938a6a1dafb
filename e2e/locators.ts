import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const choice = (scope: Scope, name: string) => scope.getByRole('radio', { name, exact: true });
export const field = (scope: Scope, name: string) => scope.getByRole('textbox', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog');
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** The screen in front. Those behind it stay in the page, hidden from screen readers. */
export const screen = (page: Page) => page.getByRole('main');

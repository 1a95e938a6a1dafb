import type { Page, Request } from '@playwright/test';
import { expect } from './fixtures';
import { button, field, openTab, screen } from './locators';

export const cards = (page: Page) => screen(page).getByTestId('consultation');
export const transcript = (page: Page) => page.getByRole('log');
export const messages = (page: Page) => screen(page).getByTestId('message');
export const composer = (page: Page) => field(page, 'Message');

export async function openThread(page: Page) {
  await openTab(page, 'Consult');
  await cards(page).first().click();
  await expect(transcript(page)).toBeVisible();
  return page;
}

export async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

export const isPoll = (request: Request) =>
  request.method() === 'GET' && request.url().includes('/rest/v1/consultations?');

/** The next insert into `table` reaches the server, but its reply is lost. */
export const loseNextReply = (page: Page, table: string) =>
  page.route(
    `**/rest/v1/${table}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

/** Makes requests wait, and returns what lets them go on. */
export async function holdRequests(page: Page, pattern: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.fallback()));
  return release;
}

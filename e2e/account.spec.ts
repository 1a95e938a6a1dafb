import type { Page } from '@playwright/test';
import { sql } from '@/dev/database';
import { documentedSql } from '@/dev/documentedSql';
import { currentStack } from '@/dev/localSupabase';
import { codeFor } from '@/dev/mail';
import { newEmail, newMember } from '@/dev/members';
import { sessionKey } from '@/lib/storageKeys';
import { fill, scenarioCard, seedScenario } from './calculators';
import { expect, test } from './fixtures';
import { button, choice, field, openTab, screen, sheet } from './locators';

const backend = () => `${currentStack().API_URL}/**`;
const storedKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));

async function askForCode(page: Page, email: string) {
  await field(page, 'E-mail address').fill(email);
  return codeFor(email.trim().toLowerCase(), () => button(page, 'Send code').click());
}

async function enterCode(page: Page, code: string) {
  await field(page, 'One-time code').fill(code);
  await button(page, 'Sign in').click();
}

async function saveScenario(page: Page, name: string) {
  await choice(page, 'Rent').click();
  await button(page, 'New scenario').click();
  await fill(page, { Name: name });
  await button(page, 'Save').click();
}

async function askToSignOut(page: Page) {
  await openTab(page, 'Me');
  await button(page, 'Sign out').click();
}

const expireToken = (page: Page) =>
  page.evaluate(
    (key) => localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage[key]), expires_at: 1 })),
    sessionKey,
  );

test('a new user signs in with a pasted code, gives a name and asks for a role', async ({ page }) => {
  await page.goto('/');
  const code = await askForCode(page, ` ${newEmail().toUpperCase()} `);
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await field(page, 'Display name').fill('새 약사');
  await choice(page, 'Advisor').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('tab')).toHaveText([/Learn/, /Calculators/, /Consult/, /Count/, /Me/]);
  await expect(field(page, 'mL per dose')).toBeVisible();
  await openTab(page, 'Me');
  await expect(screen(page)).toContainText(/새 약사.*PharmacistAdvisor role requested/);
});

test('a wrong code is an inline error, and a new one can be sent after a minute', async ({
  page,
  member,
}) => {
  await page.clock.install();
  await page.goto('/');
  const first = await askForCode(page, member.email);
  await enterCode(page, first === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await expect(button(page, 'Resend the code')).toBeHidden();
  await page.clock.fastForward(61_000);
  const second = await codeFor(member.email, () => button(page, 'Resend the code').click());
  await expect(field(page, 'One-time code')).toHaveValue('');
  await enterCode(page, second);
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('an expired code is refused', async ({ page, member }) => {
  await page.goto('/');
  const code = await askForCode(page, member.email);
  await sql(
    `update auth.users set confirmation_sent_at = '2020-01-01', recovery_sent_at = '2020-01-01' where id = $1`,
    [member.id],
  );
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
});

test('a code that has arrived can be used while no new one may be sent', async ({ page, member }) => {
  await page.goto('/');
  const code = await askForCode(page, member.email);
  await button(page, 'Change').click();
  await page.route(/auth\/v1\/otp/, (route) => route.fulfill({ status: 429, json: {} }));
  await button(page, 'Send code').click();
  await button(page, 'I have a code').click();
  await enterCode(page, code);
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('an unreachable service says so and offers Retry', async ({ page }) => {
  await page.route(backend(), (route) => route.abort());
  await page.goto('/');
  await field(page, 'E-mail address').fill(newEmail());
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await page.unroute(backend());
  await button(page, 'Retry').click();
  await expect(field(page, 'One-time code')).toBeVisible();
});

test('started the next day without a server, the app opens signed in and syncs later', async ({
  memberPage: page,
}) => {
  await page.route(backend(), (route) => route.abort());
  await expireToken(page);
  await page.reload();
  await saveScenario(page, 'On the train');
  await expect(scenarioCard(page, 'On the train')).toContainText('Pending');
  await page.unroute(backend());
  await expect(scenarioCard(page, 'On the train')).toContainText('Synced', { timeout: 60_000 });
});

test('a write that meets a 401 goes through after a refresh', async ({ memberPage: page }) => {
  const calls: string[] = [];
  await page.route(/rent_scenarios|token/, (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    calls.push(new URL(route.request().url()).pathname);
    return calls.length === 1
      ? route.fulfill({ status: 401, json: { message: 'JWT expired' } })
      : route.continue();
  });
  await saveScenario(page, 'Site');
  await expect(scenarioCard(page, 'Site')).toContainText('Synced');
  expect(calls).toEqual(['/rest/v1/rent_scenarios', '/auth/v1/token', '/rest/v1/rent_scenarios']);
});

test('a refused session ends, and unsent work waits for the same user', async ({
  memberPage: page,
  member,
}) => {
  await page.route(/rent_scenarios/, (route) => route.abort());
  await saveScenario(page, 'Unsent');
  await expect(scenarioCard(page, 'Unsent')).toContainText('Pending');
  await sql('delete from auth.sessions where user_id = $1', [member.id]);
  await expireToken(page);
  await page.reload();
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await page.unrouteAll();
  await enterCode(page, await askForCode(page, member.email));
  await choice(page, 'Rent').click();
  await expect(scenarioCard(page, 'Unsent')).toContainText('Synced');
});

test('signing out offline warns of pending edits and clears the device', async ({ memberPage: page }) => {
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await saveScenario(page, 'Unsent');
  await askToSignOut(page);
  await expect(sheet(page)).toContainText('1 change or draft has not been sent yet');
  await button(page, 'Sign out anyway').click();
  await expect(field(page, 'E-mail address')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test('a tab that was left open steps out when someone else signs in', async ({ memberPage: page }) => {
  const forgotten = await page.context().newPage();
  await forgotten.goto('/', { waitUntil: 'networkidle' });
  await expect(forgotten.getByRole('tablist')).toBeVisible();
  await page.context().setOffline(true);
  await expect(screen(page)).toContainText('Offline');
  await askToSignOut(page);
  await button(sheet(page), 'Sign out').click();
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await page.context().setOffline(false);

  await enterCode(page, await askForCode(page, (await newMember()).email));
  await expect(forgotten.getByText('Your session has ended.')).toBeVisible();
  await saveScenario(page, 'Mine');
  await expect(scenarioCard(page, 'Mine')).toContainText('Synced');
});

test('a late reply for one account does not appear in the next', async ({ memberPage: page, member }) => {
  await seedScenario(member, { name: 'Private site' });
  await fill(page, { 'Syrup name': 'Private syrup' });
  const held: (() => Promise<void>)[] = [];
  await page.route(new RegExp(`rent_scenarios.*${member.id}`), async (route) => {
    const response = await route.fetch();
    held.push(() => route.fulfill({ response }));
  });
  await page.waitForLoadState('networkidle');
  await choice(page, 'Rent').click();
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await askToSignOut(page);
  await button(sheet(page), 'Sign out').click();

  await enterCode(page, await askForCode(page, (await newMember()).email));
  await expect(field(page, 'Syrup name')).toHaveValue('');
  await Promise.all(held.map((release) => release()));
  await choice(page, 'Rent').click();
  await expect(page.getByText('Create your first scenario.')).toBeVisible();
  expect((await storedKeys(page)).join()).not.toContain(member.id);
});

test('the name and the language can be changed, and both are remembered', async ({ memberPage: page }) => {
  await openTab(page, 'Me');
  await button(page, 'Edit profile').click();
  await field(page, 'Display name').fill('New name');
  await button(page, 'Save').click();
  await button(page, /Language/).click();
  await choice(page, '한국어').click();
  await expect(page.getByRole('tab', { name: '계산기' })).toBeVisible();
  await page.reload();
  await expect(screen(page)).toContainText(/내 정보.*New name/);
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});

test('after a deletion request the account stays usable, until the admin deletes it', async ({
  memberPage: page,
  member,
}) => {
  await openTab(page, 'Me');
  await button(page, 'Request data deletion').click();
  await expect(sheet(page)).toContainText('within 30 days');
  await button(page, 'Request deletion').click();
  await expect(page.getByRole('alert')).toContainText(/Deletion requested on .+ deleted by/);
  expect(await sql(documentedSql('admin.md', 'See the requests'))).toContainEqual(
    expect.objectContaining({ email: member.email }),
  );
  await openTab(page, 'Calculators');
  await saveScenario(page, 'Still working');
  await expect(scenarioCard(page, 'Still working')).toContainText('Synced');

  await sql(documentedSql('admin.md', 'Delete an account', { 'member@example.com': member.email }));
  await page.reload();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

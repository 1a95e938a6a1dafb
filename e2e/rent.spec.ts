import type { Page } from '@playwright/test';
import { signIn } from '@/dev/members';
import { fetchScenarios } from '@/features/rent/api';
import { fill, fullSite, scenarioCard, seedScenario } from './calculators';
import { expect, test } from './fixtures';
import { button, choice, field, screen, sheet } from './locators';

const site = {
  Name: 'Mapo',
  'Monthly prescription revenue': '50,000,000',
  'Monthly OTC revenue': '10,000,000',
  'Gross margin': '25',
  'Monthly rent': '3,000,000',
  'Labor cost': '4,000,000',
};

const net = (page: Page) => screen(page).getByTestId('monthly-net');
const openList = (page: Page) => choice(page, 'Rent').click();

async function begin(page: Page, values: Record<string, string>) {
  await openList(page);
  await button(page, 'New scenario').click();
  await fill(page, values);
}

async function create(page: Page, values: Record<string, string>) {
  await begin(page, values);
  await button(page, 'Save').click();
}

async function act(page: Page, name: string, action: string) {
  await button(page, `Actions for ${name}`).click();
  await button(page, action).click();
}

test('check 1: the monthly net is 8,000,000', async ({ memberPage: page }) => {
  await openList(page);
  await expect(page.getByText('Create your first scenario.')).toBeVisible();
  await begin(page, site);
  await expect(net(page)).toHaveText('₩8,000,000');
  await field(page, 'Loan rate').focus();
  await expect(net(page)).toBeInViewport();
  await button(page, 'Save').click();
  await expect(scenarioCard(page, 'Mapo')).toContainText('₩8,000,000');
});

test('check 2: a copy changes while the original stays', async ({ memberPage: page }) => {
  await create(page, site);
  await act(page, 'Mapo', 'Duplicate');
  await expect(field(page, 'Name')).toHaveValue('Mapo (copy)');
  await fill(page, { 'Monthly rent': '5,000,000' });
  await expect(screen(page)).toContainText('Was ₩3,000,000Net −₩2,000,000');
  await button(page, 'Save').click();
  await expect(scenarioCard(page, 'Mapo (copy)')).toContainText(/₩6,000,000.*1 field changed/);
  await expect(scenarioCard(page, 'Mapo')).toContainText('₩8,000,000');
});

test('check 3: costs above gross give a negative net and "No payback"', async ({ memberPage: page }) => {
  await begin(page, { ...site, 'Monthly rent': '13,000,000', Deposit: '5천만' });
  await expect(net(page)).toHaveText('−₩2,000,000');
  await expect(page.getByTestId('payback')).toHaveText('No payback');
});

test('check 4: a scenario saved offline is pending, then synced', async ({ memberPage: page, member }) => {
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await create(page, site);
  await expect(scenarioCard(page, 'Mapo')).toContainText('Pending');
  expect(await fetchScenarios(member.client, member.id)).toEqual([]);
  await page.context().setOffline(false);
  await expect(scenarioCard(page, 'Mapo')).toContainText('Synced');
  expect(await fetchScenarios(member.client, member.id)).toMatchObject([{ name: 'Mapo', rent: 3_000_000 }]);
});

test('amounts of 10¹¹ reach a second device whole, and its deletion reaches the first', async ({
  memberPage: page,
  member,
  openDevice,
}) => {
  const revenues = { 'Monthly prescription revenue': '₩100,000,000,000', 'Monthly OTC revenue': '1000억' };
  await create(page, { Name: '<b>Vast</b>', ...revenues, 'Gross margin': '100' });
  await expect(scenarioCard(page, '<b>Vast</b>')).toContainText('Synced');

  const small = await openDevice(await signIn(member.email), { viewport: { width: 320, height: 700 } });
  await openList(small);
  await scenarioCard(small, '<b>Vast</b>').click();
  await expect(small.getByTestId('annual-net')).toHaveText('₩2,400,000,000,000');
  for (const figure of [net(small), small.getByTestId('annual-net')]) {
    const lines = () =>
      figure.evaluate((text) => text.scrollHeight / parseFloat(getComputedStyle(text).lineHeight));
    await expect.poll(lines).toBe(1);
  }
  await button(small, 'Back').click();
  await act(small, '<b>Vast</b>', 'Delete');
  await expect(sheet(small)).toContainText('Delete this scenario?');
  await Promise.all([
    small.waitForResponse((reply) => reply.request().method() === 'POST'),
    button(small, 'Delete').click(),
  ]);

  await page.reload();
  await expect(page.getByText('Create your first scenario.')).toBeVisible();
});

test('bad input is named, gives no result, and is not lost on leaving', async ({ memberPage: page }) => {
  await begin(page, {
    ...site,
    Name: '',
    'Monthly rent': '3,00,0',
    Deposit: '1.5억',
    'Amortisation months': '241',
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name.',
    'Check the commas and the decimal point.',
    'Enter 0 to 240.',
  ]);
  await expect(net(page)).toHaveText('—');
  await expect(page.getByText('150 million won')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Deposit')).toHaveValue('1.5억');
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(page.getByText('Create your first scenario.')).toBeVisible();
});

test('unsaved figures survive the browser’s Back and a restart', async ({ memberPage: page }) => {
  await begin(page, site);
  await page.goBack();
  await page.reload();
  await button(page, 'New scenario').click();
  await expect(page.getByText('Your unsaved changes are back.')).toBeVisible();
  await expect(net(page)).toHaveText('₩8,000,000');
  await button(page, 'Save').click();
  await button(page, 'New scenario').click();
  await expect(field(page, 'Name')).toHaveValue('');
});

test('another device’s edit shows in an open editor without undoing what was typed', async ({
  member,
  openDevice,
}) => {
  const row = await seedScenario(member, { ...fullSite, name: 'Mapo' });
  const page = await openDevice(member);
  await page.goto(`/scenario/${row.id}`);
  await expect(net(page)).toHaveText('₩8,840,000');
  await page.context().setOffline(true);
  await expect(screen(page)).toContainText('Offline');
  await fill(page, { 'Monthly rent': '400만' });
  await seedScenario(member, { ...row, labor: 1, rent: 2, updated_at: new Date().toISOString() });
  await page.context().setOffline(false);
  await expect(field(page, 'Labor cost')).toHaveValue('1');
  await button(page, 'Save').click();
  await expect.poll(() => fetchScenarios(member.client, member.id)).toMatchObject([{ labor: 1, rent: 4e6 }]);
});

test('Duplicate in the editor takes the unsaved figures and leaves the original', async ({
  memberPage: page,
}) => {
  await create(page, site);
  await scenarioCard(page, 'Mapo').click();
  await fill(page, { 'Monthly rent': '400만' });
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Name')).toHaveValue('Mapo (copy)');
  await button(page, 'Back').click();
  await scenarioCard(page, 'Mapo').click();
  await expect(net(page)).toHaveText('₩8,000,000');
  await button(page, 'Back').click();

  await act(page, 'Mapo', 'Delete');
  await button(page, 'Delete').click();
  await scenarioCard(page, 'Mapo (copy)').click();
  await expect(net(page)).toHaveText('₩7,000,000');
  await expect(screen(page)).not.toContainText('Was ');
});

test('the margin helper fills in the margin, and the breakdown follows', async ({ memberPage: page }) => {
  await begin(page, { 'Monthly rent': '460만' });
  await button(page, 'Costs, break-even and a bad month').click();
  await expect(sheet(page)).toContainText('No break-even');
  await page.keyboard.press('Escape');
  await button(page, 'Work it out from fees').click();
  await expect(sheet(page)).toContainText('Enter the prescription and OTC revenue first.');
  await button(page, 'Dismiss').click();

  await fill(page, { 'Monthly prescription revenue': '8천만', 'Monthly OTC revenue': '2천만' });
  await button(page, 'Work it out from fees').click();
  await fill(page, { 'Monthly dispensing fees': '1600만', 'OTC margin': '35' });
  await button(page, 'Use 23%').click();
  await expect(field(page, 'Gross margin')).toHaveValue('23');
  await button(page, 'Costs, break-even and a bad month').click();
  await expect(sheet(page)).toContainText('Break-even revenue₩20,000,000');
  await expect(sheet(page)).toContainText('Net at −30% revenue₩11,500,000');
});

test('the list sorts and searches, and a comparison can be copied', async ({ member, openDevice }) => {
  await seedScenario(member, { ...fullSite, name: '마포 약국' });
  await seedScenario(member, { ...fullSite, name: 'Suwon', rent: 6e6, deposit: 0 });
  await seedScenario(member, { ...fullSite, name: 'Gate', rent: 3.8e6, key_money: 200e6 });
  const page = await openDevice(member, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openList(page);
  const cards = page.getByTestId('scenario');
  await expect(cards).toHaveText([/Gate/, /Suwon/, /마포/]);
  for (const [order, names] of [
    ['Highest net', [/마포/, /Gate/, /Suwon/]],
    ['Shortest payback', [/Suwon/, /마포/, /Gate/]],
  ] as const) {
    await button(page, 'Sort by').click();
    await choice(page, order).click();
    await expect(cards).toHaveText(names);
  }
  await field(page, 'Search scenarios').fill('ㅁㅍ');
  await expect(cards).toHaveText([/마포/]);

  await button(page, 'Compare').click();
  for (const name of ['마포', 'Gate']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Compare 2 scenarios').click();
  await expect(page.getByRole('table').first().getByRole('rowheader')).toHaveText([
    'Monthly rent',
    'Key money',
  ]);
  await button(page, 'Copy to share').click();
  await expect(page.getByText('Copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain('A is ₩133,333 a month ahead of B.');
  expect(copied).toContain('Payback: A 29 months / B 35 months');
});

import type { Page } from '@playwright/test';
import { asAdmin, ask, assign, assignedThread, newAdvisor, say } from '@/dev/consultations';
import { sql } from '@/dev/database';
import { fetchConsultations } from '@/features/consult/api';
import { fill, fullSite, seedScenario } from './calculators';
import { cards, composer, loseNextReply, messages, openThread, transcript, write } from './consult';
import { expect, test } from './fixtures';
import { button, choice, field, openTab, screen, sheet } from './locators';

const status = (page: Page, name: string) => screen(page).getByText(name, { exact: true });

async function openForm(page: Page) {
  await openTab(page, 'Consult');
  await button(page, 'New consultation').click();
}

async function fillForm(page: Page) {
  await fill(page, { Region: 'Mapo, Seoul', Budget: '30억', Question: 'Is the key money too high?' });
  await choice(page, 'Clinic building').click();
}

test('check 10: a question is assigned and answered, and the reply arrives without a reload', async ({
  member,
  memberPage: page,
  openDevice,
}) => {
  await openTab(page, 'Consult');
  await expect(page.getByText('No consultations yet.')).toBeVisible();
  await button(page, 'New consultation').click();
  await button(page, 'Send question').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the region.',
    'Choose a site type.',
    'Write your question.',
  ]);
  await fillForm(page);
  await expect(page.getByText('3 billion won')).toBeVisible();
  await button(page, 'Send question').click();
  await expect(status(page, 'Open')).toBeVisible();
  await expect(screen(page)).toContainText('Clinic building · budget ₩3,000,000,000');

  const advisor = await newAdvisor();
  const unassigned = await asAdmin('Unassigned consultations');
  await assign(advisor, unassigned.find(({ email }) => email === member.email)?.id);
  const advisorPage = await openThread(await openDevice(advisor));
  await expect(transcript(advisorPage)).toContainText('Is the key money too high?');
  await write(advisorPage, 'It depends on the clinics.');

  await expect(messages(page)).toHaveText(['It depends on the clinics.']);
  await expect(transcript(page)).toContainText(/Today\s*Test advisor.+\d\d:\d\d/s);
  await expect(status(page, 'Answered')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText([/Answered.*It depends on the clinics.*Test advisor/]);
});

test('check 11: a closed thread has a disabled field, and unsent text stays for copying', async ({
  openDevice,
}) => {
  const { member, advisor } = await assignedThread(1);
  const page = await openThread(
    await openDevice(member, { permissions: ['clipboard-read', 'clipboard-write'] }),
  );
  const advisorPage = await openThread(await openDevice(advisor));
  await expect(button(page, 'Close')).toBeHidden();
  await page.context().setOffline(true);
  await write(page, 'One last thing');
  await composer(page).fill('And half a');

  await button(advisorPage, 'Close').click();
  await button(advisorPage, 'Cancel').click();
  await expect(composer(advisorPage)).toBeEnabled();
  await button(advisorPage, 'Close').click();
  await button(advisorPage, 'Close consultation').click();
  await expect(composer(advisorPage)).toBeDisabled();

  await page.context().setOffline(false);
  await expect(composer(page)).toBeDisabled();
  await expect(page.getByText('Not sent: the consultation was closed.')).toHaveCount(2);

  await page.goto('/');
  await openThread(page);
  await expect(composer(page)).toBeDisabled();
  await expect(composer(page)).not.toBeEditable();
  await button(page, 'Copy').first().click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('One last thing');
  await button(page, 'Discard').first().click();
  await expect(messages(page)).toHaveText(['Message 1', 'And half a']);
});

test('a pending scenario is uploaded first, and both parties see it as it was sent', async ({
  member,
  memberPage: page,
  openDevice,
}) => {
  // The upload fails until Send is pressed.
  let blocked = true;
  await page.route('**/rest/v1/rent_scenarios*', (route) => (blocked ? route.abort() : route.continue()));
  await page.goto('/scenario/new');
  await fill(page, { Name: 'Corner site', 'Monthly rent': '450만' });
  await button(page, /ask an advisor/i).click();
  await expect(screen(page)).toContainText('every figure of “Corner site”');
  await fillForm(page);
  blocked = false;
  await button(page, 'Send question').click();
  await expect(transcript(page)).toBeVisible();

  await sql('update public.rent_scenarios set rent = 1, updated_at = now() where user_id = $1', [member.id]);
  const advisor = await newAdvisor();
  for (const { id } of await fetchConsultations(member.client, member.id)) await assign(advisor, id);
  for (const party of [page, await openThread(await openDevice(advisor))]) {
    await button(party, /Corner site/).click();
    await expect(screen(party)).toContainText(/Monthly rent\s*₩4,500,000/);
    await expect(screen(party).getByRole('textbox')).toHaveCount(0);
  }
});

test('the form’s draft survives leaving and a restart, and says when its scenario was deleted', async ({
  member,
  openDevice,
}) => {
  const { id } = await seedScenario(member, { name: 'Corner site', ...fullSite });
  const page = await openDevice(member);
  await openForm(page);
  await fillForm(page);
  await button(page, /Link a scenario/).click();
  await sheet(page).getByRole('radio', { name: 'Corner site' }).click();
  await button(page, 'Back').click();
  await page.reload();
  await openForm(page);
  await expect(field(page, 'Budget')).toHaveValue('30억');
  await expect(field(page, 'Question')).toHaveValue('Is the key money too high?');
  await expect(choice(page, 'Clinic building')).toBeChecked();
  await expect(button(page, /Corner site/)).toContainText('₩8,840,000 a month');

  await sql('update public.rent_scenarios set deleted_at = now(), updated_at = now() where id = $1', [id]);
  await button(page, 'Send question').click();
  await expect(page.getByRole('alert')).toContainText('deleted on another device');
  await button(page, 'Discard draft').click();
  await button(sheet(page), 'Discard draft').click();
  await expect(field(page, 'Question')).toHaveValue('');
  await page.reload();
  await expect(field(page, 'Region')).toHaveValue('');
});

test('a retry of the form after a lost reply makes one consultation, and keeps what was edited', async ({
  member,
  memberPage: page,
}) => {
  await openForm(page);
  await fillForm(page);
  await loseNextReply(page, 'consultations');
  await button(page, 'Send question').click();
  await expect(page.getByRole('alert')).toContainText('could not be sent');
  await fill(page, { Question: 'And the rent?' });
  await page.route('**/rest/v1/consultations', (route) => route.abort(), { times: 1 });
  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Send question').click()]);
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(1);
  await button(page, 'New consultation').click();
  await button(page, 'Send question').click();

  await expect(transcript(page)).toContainText('Is the key money too high?');
  await expect(composer(page)).toHaveValue(/And the rent\?$/);
  expect(await fetchConsultations(member.client, member.id)).toHaveLength(1);
  await page.goto('/consultation/new');
  await expect(field(page, 'Region')).toHaveValue('');
});

test('a question that arrived unseen does not come back as a draft', async ({ memberPage: page }) => {
  await openForm(page);
  await fillForm(page);
  await loseNextReply(page, 'consultations');
  await button(page, 'Send question').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(1);
  await button(page, 'New consultation').click();
  await expect(field(page, 'Region')).toHaveValue('');
});

test('unread counts show on the tab and the card, and clear on the user’s other device too', async ({
  openDevice,
}) => {
  const { member } = await assignedThread(3);
  const [phone, pc] = [await openDevice(member), await openDevice(member)];
  await openTab(pc, 'Consult, 2 unread');
  await expect(cards(pc)).toContainText('2 new');
  await openThread(phone);
  await button(phone, 'Back').click();
  await expect.poll(() => fetchConsultations(member.client, member.id)).toMatchObject([{ unread: 0 }]);
  await openTab(pc, 'Me');
  await openTab(pc, 'Consult');
  for (const page of [phone, pc]) {
    await expect(page.getByRole('tab', { name: 'Consult', exact: true })).toBeVisible({ timeout: 30_000 });
    await expect(cards(page)).not.toContainText('new');
  }
});

test('a granted role shows by itself, with the longest wait on top and a filter', async ({
  member,
  openDevice,
}) => {
  await member.client.from('profiles').update({ requested_role: 'advisor' }).eq('id', member.id);
  const page = await openDevice(member);
  await openTab(page, 'Consult');
  await expect(screen(page)).toContainText('Your request to be an advisor is waiting');

  await asAdmin('Grant the advisor role', member);
  const { member: asker } = await assignedThread();
  const thread = async (region: string) => {
    const id = await ask(asker, { region });
    await assign(member, id);
    return id;
  };
  const [answered, longest] = [await thread('Busan'), await thread('Suwon'), await thread('Daejeon')];
  await say(asker, longest, 'Any news?');
  await say(member, answered, 'Go ahead.');

  await expect(button(page, 'New consultation')).toBeHidden({ timeout: 30_000 });
  await expect(cards(page)).toHaveText([/Suwon.*Test member · waiting/, /Daejeon/, /Busan.*You: Go ahead/]);
  await choice(page, 'Answered').click();
  await expect(cards(page)).toHaveText([/Busan/]);
  await choice(page, 'Closed').click();
  await expect(screen(page)).toContainText('None with this status.');
});

test('a thread that is reassigned while open says so, and keeps the advisor’s draft', async ({
  openDevice,
}) => {
  const { advisor, id } = await assignedThread(2);
  const page = await openThread(await openDevice(advisor));
  await composer(page).fill('A long answer');
  await assign(await newAdvisor(), id);
  await expect(screen(page)).toContainText('This consultation is not available');
  await button(page, 'Back').click();
  await expect(screen(page)).toContainText('Nothing assigned to you yet.');
  await button(page, 'View').click();
  await expect(messages(page)).toHaveText(['A long answer']);
});

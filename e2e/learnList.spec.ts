import { expect } from './fixtures';
import { expectVideo, lectureCard, lectureCards, lectureRequests, seedProgress } from './learn';
import { test } from './learnFixtures';
import { button, choice, field, openTab, screen } from './locators';

test('lectures exist only once they are published', async ({ shelf, openLearn }) => {
  const [draft] = await shelf.publish([{ title: 'Draft', published: false }]);
  const page = await openLearn();
  await expect(page.getByText('No lectures yet.')).toBeVisible();

  await page.goto(`/lecture/${draft.id}`);
  await expect(page.getByText('This lecture is not available.')).toBeVisible();
  await shelf.publish([{ title: '<b>New</b> {{title}}' }]);
  await button(page, 'See the lectures').click();
  await expect(lectureCards(page)).toContainText(['<b>New</b> {{title}}']);
});

test('each topic is a course in the admin’s order, with what is done and left', async ({
  shelf,
  member,
  openDevice,
}) => {
  const [cough, fever] = await shelf.publish([
    { title: 'Cough', sort: 20 },
    { title: 'Fever', sort: 10 },
    { title: 'Referral', sort: 40, duration_s: 600 },
    { title: 'Children', sort: 30, category: 'rx', duration_s: 3900 },
  ]);
  await seedProgress(member, cough, 120);
  await seedProgress(member, fever, 360, true);
  const page = await shelf.showOn(await openDevice(member));
  await openTab(page, 'Me');
  await expect(screen(page)).toContainText(/Lectures done\s*1/);

  await openTab(page, 'Learn');
  await expect(lectureCards(page)).toHaveText([
    /Fever.*Done/,
    /Cough.*6 min/,
    /Children.*1 h 5 min/,
    /Referral/,
  ]);
  await choice(page, 'Prescription').click();
  await expect(lectureCards(page)).toHaveText([/Children/]);
  await expect(page.getByText('Continue watching')).toBeHidden();
  await choice(page, 'Business expansion').click();
  await expect(page.getByText('No lectures yet.')).toBeVisible();

  await choice(page, 'OTC').click();
  await expect(page.getByText('1 of 3 done · 14 min left')).toBeVisible();
  await button(page, /^Continue watching Cough 4 min left/).click();
  await expect(page.getByText('Lecture 2 of 3')).toBeVisible();
  await expectVideo(page, { playedFrom: 120 });
  await button(page, 'Back').click();
  await expect(choice(page, 'OTC')).toBeChecked();
});

test('search finds titles and then notes, and a note opens at its chapter', async ({ shelf, openLearn }) => {
  const [children] = await shelf.publish([
    { title: '소아 처방', category: 'rx', notes: '0:00 체중\n1:35 시럽\n감기약은 성분이 겹쳐요' },
    { title: '감기 상담' },
    { title: 'Vitamin D', category: 'supplement' },
  ]);
  const page = await openLearn();
  const search = field(page, 'Search lectures');
  for (const [typed, found] of Object.entries({
    ㄱㄱ: ['감기 상담', '소아 처방'],
    첩: ['소아 처방'],
    'VITA mind': ['Vitamin D'],
  })) {
    await search.fill(typed);
    await expect(lectureCards(page)).toHaveText(found.map((title) => new RegExp(title)));
  }

  await choice(page, 'OTC').click();
  await search.fill('성분');
  await expect(page.getByText('Nothing matches your search.')).toBeVisible();
  await expect(page.getByText('No lectures yet.')).toBeHidden();
  await button(page, 'Search all topics').click();
  await expect(lectureCard(page, children)).toContainText('1:35 감기약은 성분이 겹쳐요');
  await lectureCard(page, children).click();
  await expectVideo(page, { playedFrom: 95 });
  await expect(page).toHaveURL(`/lecture/${children.id}`);
  await page.goBack();
  await expect(search).toHaveValue('성분');
});

test('when the server fails after a restart, the device’s copy of the list and notes opens', async ({
  shelf,
  openLearn,
}) => {
  const [lecture] = await shelf.publish([{ notes: 'Ask about age first.' }]);
  const page = await openLearn();
  await expect(lectureCard(page, lecture)).toBeVisible();

  await page.route(lectureRequests, (route) => route.fulfill({ status: 500, json: { message: 'Down' } }));
  await page.reload();
  await expect(page.getByText('The list could not be updated.')).toBeVisible();
  await page.context().setOffline(true);
  await lectureCard(page, lecture).click();
  await expect(page.getByText('Ask about age first.')).toBeVisible();
});

import type { Page } from '@playwright/test';
import { assignedThread, say } from '@/dev/consultations';
import type { TestMember } from '@/dev/members';
import { fetchThread, messagesPerPage } from '@/features/consult/api';
import {
  cards,
  composer,
  holdRequests,
  isPoll,
  loseNextReply,
  messages,
  openThread,
  transcript,
  write,
} from './consult';
import { expect, test } from './fixtures';
import { button, openTab, screen } from './locators';

const expectOnServer = (party: TestMember, id: string) =>
  expect.poll(async () => (await fetchThread(party.client, id))?.messages.map(({ body }) => body));

test('Send in the middle of a Hangul syllable sends the whole text once and empties the field', async ({
  openDevice,
}) => {
  const { member, id } = await assignedThread();
  const page = await openThread(await openDevice(member, { hasTouch: false }));
  const keyboard = await page.context().newCDPSession(page);
  async function compose(finished: string, syllable: string) {
    await expect(composer(page)).toHaveValue('');
    await expect(composer(page)).toBeFocused();
    await page.keyboard.insertText(finished);
    await keyboard.send('Input.imeSetComposition', { text: syllable, selectionStart: 1, selectionEnd: 1 });
  }

  // As on a phone, where a tap on Send leaves the focus in the field.
  await compose('안녕하세', '요');
  await button(page, 'Send').dispatchEvent('click');
  await compose('감사합니', '다');
  await button(page, 'Send').click();
  // A PC's input method sends an Enter that ends the syllable, then a plain one.
  await compose('권리', '금');
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await page.keyboard.insertText('금');
  await page.keyboard.press('Enter');
  await expect(composer(page)).toHaveValue('');
  for (const key of ['a', 'Shift+Enter', 'b', 'Enter', 'Enter']) await page.keyboard.press(key);

  await expectOnServer(member, id).toEqual(['안녕하세요', '감사합니다', '권리금', 'a\nb']);
  await expect(composer(page)).toHaveValue('');
});

test('a retry after a lost reply posts the message once', async ({ openDevice }) => {
  const { member, id } = await assignedThread();
  const page = await openThread(await openDevice(member));
  // Without polls, only the retry can tell the device that the message arrived.
  await page.route('**/rest/v1/consultations?*', (route) => route.abort());
  await loseNextReply(page, 'messages');
  await write(page, 'Only once');
  await expect(transcript(page)).toContainText('Not sent yet. Trying again');
  await expect(transcript(page).getByText('Sent', { exact: true })).toBeVisible();
  await expect(screen(page)).toContainText('Reconnecting');

  await page.unrouteAll();
  await expect(button(page, /^You, .*Only once/)).toBeVisible();
  await expect(messages(page)).toHaveText(['Only once']);
  await expectOnServer(member, id).toEqual(['Only once']);
});

test('polling stops when the thread loses focus or the app goes to the background', async ({
  openDevice,
}) => {
  const { member } = await assignedThread();
  const page = await openDevice(member);
  await page.clock.install();
  await page.reload();
  await openThread(page);
  let polls = 0;
  page.on('request', (request) => (polls += Number(isPoll(request))));
  async function pollsInHalfAMinute() {
    // A call to the server gives a poll that has begun the time to show.
    const settle = () => page.evaluate(() => fetch('/').then(() => {}));
    await settle();
    const before = polls;
    for (let step = 0; step < 6; step++) {
      await page.clock.runFor(5000);
      await settle();
    }
    return polls - before;
  }
  const setVisibility = (value: string) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  expect(await pollsInHalfAMinute()).toBeGreaterThan(0);
  await setVisibility('hidden');
  expect(await pollsInHalfAMinute()).toBe(0);
  await Promise.all([page.waitForRequest(isPoll), setVisibility('visible')]);
  await button(page, 'Back').click();
  await expect(cards(page)).toBeVisible();
  expect(await pollsInHalfAMinute()).toBe(0);
});

/** Starts the app again with the server out of reach. */
async function restartCutOff(page: Page) {
  await page.route('**/rest/v1/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

test('offline, a read thread opens, and its draft and messages outlast a restart and go out in order', async ({
  openDevice,
}) => {
  const { member, id } = await assignedThread(1);
  const page = await openThread(await openDevice(member));
  await page.context().setOffline(true);
  await write(page, 'First');
  await write(page, 'Second');
  await composer(page).fill('Half a thought');

  await restartCutOff(page);
  await openThread(page);
  await expect(messages(page)).toHaveText(['Message 1', 'First', 'Second']);
  await expect(page.getByText('Sending when you are back online')).toHaveCount(2);
  await expect(composer(page)).toHaveValue('Half a thought');

  await button(page, 'Back').click();
  await expect(cards(page)).toContainText('Sending');
  await openTab(page, 'Me');
  await page.context().setOffline(false);
  await expectOnServer(member, id).toEqual(['Message 1', 'First', 'Second']);
});

test('neither older messages nor a new one move the reader', async ({ openDevice }) => {
  const total = messagesPerPage + 20;
  const { member, advisor, id } = await assignedThread(total);
  const page = await openThread(await openDevice(member));
  const message = (text: string) => transcript(page).getByText(text, { exact: true });
  await expect(message(`Message ${total}`)).toBeInViewport();
  await expect(messages(page)).toHaveCount(messagesPerPage);

  const release = await holdRequests(page, '**/rest/v1/messages?*');
  await message('Message 21').scrollIntoViewIfNeeded();
  const place = await message('Message 23').boundingBox();
  release();
  await expect(messages(page)).toHaveCount(total);
  await expect(transcript(page)).toContainText('Is the key money too high?');
  expect(await message('Message 23').boundingBox()).toEqual(place);

  await say(advisor, id, 'Fresh');
  await expect(button(page, '1 new message')).toBeVisible();
  expect(await message('Message 23').boundingBox()).toEqual(place);
  await button(page, '1 new message').click();
  await expect(message('Fresh')).toBeInViewport();
});

test('markup, SQL, emoji and 2,000 Hangul letters show and copy as typed, and 2,001 are refused', async ({
  openDevice,
}) => {
  const { member, advisor, id } = await assignedThread();
  const page = await openThread(await openDevice(member));
  await composer(page).fill('가'.repeat(1900));
  await expect(screen(page)).toContainText('1,900 / 2,000');
  await composer(page).fill('가'.repeat(2001));
  await expect(page.getByRole('alert')).toHaveText('Too long: 2,001 / 2,000');
  await expect(button(page, 'Send')).toBeDisabled();

  const tricky = `<b onclick="x()">&amp;</b> {{text}} $t(common.back) '); drop table messages; -- 💊👩🏽‍⚕️`;
  const bodies = ['가'.repeat(2000), tricky];
  for (const body of bodies) await write(page, body);
  await expectOnServer(member, id).toEqual(bodies);

  const reader = await openDevice(advisor, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openThread(reader);
  expect(await messages(reader).allTextContents()).toEqual(bodies);
  await messages(reader).last().click();
  await button(reader, 'Copy').click();
  await expect.poll(() => reader.evaluate(() => navigator.clipboard.readText())).toBe(tricky);
  await button(page, 'Back').click();
  await expect(cards(page)).toContainText(`You: ${tricky}`);
});

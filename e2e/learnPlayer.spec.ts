import type { Page } from '@playwright/test';
import { sql } from '@/dev/database';
import { videoFolder } from '@/dev/samples';
import type { Lecture } from '@/features/learn/rules/lecture';
import { expect } from './fixtures';
import { expectVideo, lectureCard, seedProgress, serverProgress, videoRequests, videoState } from './learn';
import { test as base } from './learnFixtures';
import { button, choice, openTab } from './locators';

const test = base.extend<{ lecture: Lecture; saved: () => Promise<number | undefined> }>({
  async lecture({ shelf }, provide) {
    const notes = 'Ask <b>first</b>.\n0:00 Who\n1:35 Symptoms\n2:07 Medicines\n5:39 Summary';
    await provide((await shelf.publish([{ title: 'Cough', notes }]))[0]);
  },
  saved: ({ member, lecture }, provide) =>
    provide(async () => (await serverProgress(member, lecture))?.position_s),
});

async function play(page: Page, lecture: Lecture, playedFrom: number) {
  await lectureCard(page, lecture).click();
  await expectVideo(page, { playedFrom, paused: false });
}

/** Pauses, and returns the second on which the app and the player agree. */
async function pause(page: Page) {
  await button(page, 'Pause').click();
  await expectVideo(page, { paused: true });
  const { second } = await videoState(page);
  await expectShown(page, second);
  return second;
}

const expectShown = (page: Page, second: number) =>
  expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', String(second));

const watchPast = (page: Page, second: number) =>
  expect
    .poll(async () => Number(await page.getByRole('slider').getAttribute('aria-valuenow')))
    .toBeGreaterThan(second);

test('check 12: a lecture watched to 2:10 starts at 2:10, also after a reload and on a second device', async ({
  lecture,
  openLearn,
  saved,
}) => {
  // The second device has its list from before the viewing.
  const [page, other] = [await openLearn(), await openLearn()];
  await play(page, lecture, 0);
  // From 2:10 on, no video moves any more, so that each reopening is of a lecture watched to just there.
  for (const device of [page, other]) {
    const stopAt130 = () =>
      void setInterval(() => {
        const video = document.querySelector('video');
        if (video && video.currentTime > 130.01) video.playbackRate = 0;
      }, 5);
    await device.addInitScript(stopAt130);
    await device.evaluate(stopAt130);
  }
  await button(page, '2:07 Medicines').click();
  await expectShown(page, 130);
  await button(page, 'Back').click();
  await expect.poll(saved).toBe(130);

  await play(page, lecture, 130);
  await expect(page.getByText('Resumed at 2:10')).toBeVisible();

  await page.reload();
  await expectVideo(page, { second: 130 });
  await button(page, 'Back').click();
  await play(page, lecture, 130);

  await play(other, lecture, 130);
});

test('a slow video starts at the saved position, and leaving before it loads keeps that', async ({
  member,
  lecture,
  openLearn,
}) => {
  const before = await seedProgress(member, lecture, 130);
  const page = await openLearn();
  let load = () => {};
  const loading = new Promise<void>((resolve) => (load = resolve));
  await page.route(videoRequests, (route) => loading.then(() => route.continue()));
  const openAndWait = () =>
    Promise.all([page.waitForRequest(videoRequests), lectureCard(page, lecture).click()]);

  await openAndWait();
  await button(page, 'Play').click();
  await button(page, 'Back').click();
  await openAndWait();
  expect(await serverProgress(member, lecture)).toEqual(before);
  load();
  await expectVideo(page, { playedFrom: 130 });
});

test('progress is saved every 10 s, in the background, on a reload, and on leaving, which stops the sound', async ({
  lecture,
  openLearn,
  saved,
}) => {
  const page = await openLearn();
  await play(page, lecture, 0);
  await expect.poll(saved, { timeout: 30_000 }).toBeGreaterThan(0);
  expect(await saved()).toBeLessThan(20);

  // With the clock stopped, no further save can be one of the periodic ones.
  await page.clock.setFixedTime(Date.now());
  await button(page, '1:35 Symptoms').click();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(saved).toBeGreaterThanOrEqual(95);

  await button(page, '2:07 Medicines').click();
  const video = await page.locator('video').elementHandle();
  await button(page, 'Back').click();
  await expect.poll(saved).toBeGreaterThanOrEqual(127);
  expect(await video?.evaluate(({ paused }: HTMLVideoElement) => paused)).toBe(true);

  await play(page, lecture, (await saved()) ?? 0);
  await watchPast(page, (await saved()) ?? 0);
  await button(page, '1:35 Symptoms').click();
  await page.reload();
  await expect.poll(saved).toBeLessThan(127);
});

test('skips, the seek bar, chapters and Start over move the video', async ({ lecture, openLearn }) => {
  const page = await openLearn();
  await play(page, lecture, 0);
  await expect(page.getByText('Ask <b>first</b>.')).toBeVisible();
  await button(page, '1:35 Symptoms').click();
  const second = await pause(page);
  expect(second).toBeGreaterThanOrEqual(95);
  await expect(button(page, /current chapter/)).toContainText('Symptoms');

  await button(page, 'Forward 10 seconds').dblclick();
  await expectVideo(page, { second: second + 20 });
  await button(page, 'Rewind 10 seconds').click();
  await expectVideo(page, { second: second + 10 });

  const bar = page.getByRole('slider');
  await bar.dragTo(bar, { sourcePosition: { x: 5, y: 20 } });
  await expect.poll(async () => (await videoState(page)).second).toBeCloseTo(180, -1);
  await expect(button(page, /current chapter/)).toContainText('Medicines');
  await bar.press('Home');
  await bar.press('ArrowRight');
  await expectVideo(page, { second: 10, paused: true });
  await bar.tap();
  await watchPast(page, 170);

  await button(page, 'Start over').click();
  expect(await pause(page)).toBeLessThan(10);
});

test('the speed is remembered, also one chosen in full screen, which closes at the end', async ({
  lecture,
  openLearn,
}) => {
  const page = await openLearn();
  await play(page, lecture, 0);
  await button(page, 'Speed 1×').click();
  await choice(page, '0.75×').click();
  await expectVideo(page, { playbackRate: 0.75 });

  await button(page, 'Full screen').click();
  const fullScreen = page.locator('video[controls]:fullscreen');
  await fullScreen.evaluate((video: HTMLVideoElement) => {
    video.playbackRate = 2;
    video.currentTime = video.duration - 1;
  });
  await expect(fullScreen).toHaveCount(0);
  await expect(page.getByText('Course complete')).toBeVisible();

  await page.goto('/learn');
  await play(page, lecture, 0);
  await expectVideo(page, { playbackRate: 2 });
});

test('a lecture is done at 95%, reopens at its start, and offers the next at its end', async ({
  shelf,
  member,
  lecture,
  openLearn,
}) => {
  await shelf.publish([
    { title: 'Other topic', category: 'rx', sort: 1 },
    { title: 'Referral', sort: 2 },
  ]);
  await seedProgress(member, lecture, 340);
  const page = await openLearn();
  await expect(lectureCard(page, lecture)).toHaveAccessibleName(/94% watched/);
  await play(page, lecture, 340);
  await expect.poll(() => serverProgress(member, lecture)).toMatchObject({ completed: true });
  await button(page, 'Back').click();
  await expect(lectureCard(page, lecture)).toContainText('Done');

  await play(page, lecture, 0);
  await page.getByRole('slider').press('End');
  await expect(page.getByRole('alert')).toHaveText(/Up next\s*Referral/);
  await button(page, 'Play next').click();
  await expect(page.getByRole('heading', { name: 'Referral' })).toBeVisible();
  await expectVideo(page, { playedFrom: 0, paused: false });
  await button(page, 'Back').click();
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('offline, the notes open and the player needs a connection; Retry goes on from the same second', async ({
  member,
  lecture,
  openLearn,
}) => {
  await seedProgress(member, lecture, 130);
  const page = await openLearn();
  await expect(page.getByText('Continue watching')).toBeVisible();
  await page.context().setOffline(true);
  await lectureCard(page, lecture).click();
  await button(page, 'Retry').click();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(button(page, '1:35 Symptoms')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await button(page, 'Retry').click();
  await expectVideo(page, { playedFrom: 130, paused: false });
});

test('progress that could not be sent survives a restart, and goes out from any screen', async ({
  lecture,
  openLearn,
  saved,
}) => {
  const page = await openLearn();
  await play(page, lecture, 0);
  await page.route('**/rest/v1/lecture_progress*', (route) => route.abort());
  await button(page, '2:07 Medicines').click();
  await watchPast(page, 127);
  const second = await pause(page);

  await page.reload();
  await expectShown(page, second);
  await button(page, 'Back').click();
  await openTab(page, 'Calculators');
  await page.reload();
  expect((await saved()) ?? 0).toBeLessThan(second);
  await page.unrouteAll();
  await expect.poll(saved).toBeGreaterThanOrEqual(second);
});

for (const [fault, reply] of Object.entries({
  dead: { status: 404 },
  unplayable: { contentType: 'text/html', body: '<h1>Watch on our site</h1>' },
})) {
  test(`a link that is ${fault} says so, and Retry takes up the mended one`, async ({
    shelf,
    member,
    lecture,
    openLearn,
  }) => {
    await seedProgress(member, lecture, 130);
    const page = await openLearn();
    await page.route(lecture.video_url, (route) => route.fulfill(reply));
    await lectureCard(page, lecture).click();
    await expect(page.getByText('This video cannot be played')).toBeVisible();

    await sql('update lectures set video_url = $2 where id = $1', [
      lecture.id,
      shelf.link('home-visits.mp4'),
    ]);
    await button(page, 'Retry').click();
    await expectVideo(page, { playedFrom: 130, paused: false });
  });
}

test('a host without range requests is named as the trouble, and the saved position stays', async ({
  member,
  lecture,
  openLearn,
}) => {
  await seedProgress(member, lecture, 130);
  const page = await openLearn();
  await page.route(videoRequests, (route) => route.fulfill({ path: `${videoFolder}/cough-and-cold.mp4` }));
  await play(page, lecture, 0);
  await expect(page.getByText('This video plays only from its start')).toBeVisible();
  await button(page, 'Back').click();
  await expect(lectureCard(page, lecture)).toHaveAccessibleName(/36% watched/);
});

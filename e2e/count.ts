import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import type { Page } from '@playwright/test';
import { doubleCounter, fixedReply } from '@/dev/countDouble';
import { testPorts } from '@/dev/ports';
import type { Point } from '@/features/count/rules/layout';
import type { CountReply, PillKind } from '@/supabase/functions/count-pills/contract';
import { trayPhoto } from '@/training/trayPhoto';
import { expect, test } from './fixtures';
import { button, openTab } from './locators';

type Contents = Partial<Record<PillKind, number>>;

/** Chromium remembers its camera's size, so every tray is rendered at the same one. */
export const traySize = { width: 1440, height: 1440 };
export const checkTray = { whole: 20, half: 2 };

const rendered = new Map<string, ReturnType<typeof trayPhoto>>();

export function trayOf(contents: Contents) {
  const key = JSON.stringify(contents);
  const tray = rendered.get(key) ?? trayPhoto({ seed: 7, ...traySize, ...contents });
  rendered.set(key, tray);
  return tray;
}

const film = resolve(`.cache/camera/${testPorts.web}-${process.env.TEST_PARALLEL_INDEX}.mjpeg`);

/** Puts a tray under the camera for the next time that it starts, and returns the tray's pills. */
export async function putUnderCamera(contents: Contents) {
  const { jpeg, pills } = await trayOf(contents);
  mkdirSync(dirname(film), { recursive: true });
  // A running camera has the old file mapped, so that one is replaced and not overwritten.
  writeFileSync(`${film}.next`, jpeg);
  renameSync(`${film}.next`, film);
  return pills;
}

/** Gives the browser of this file's tests a camera that films rendered trays, and the right to use it. */
export function withCamera() {
  test.use({
    permissions: ['camera'],
    launchOptions: [
      async ({ launchOptions }, provide) => {
        await putUnderCamera(checkTray);
        const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
        await provide({ ...launchOptions, args });
      },
      { scope: 'worker' },
    ],
  });
}

export const total = (page: Page) => page.getByTestId('count-total');
export const photoFrame = (page: Page) => page.getByTestId('photo-viewer');
export const capture = (page: Page) => button(page, 'Capture').click();

/** Opens Count and photographs a tray, which the double counts. */
export async function countTray(page: Page, contents: Contents, rest?: Partial<CountReply>) {
  const pills = await putUnderCamera(contents);
  const requests = await doubleCounter(page, fixedReply(pills, rest));
  await openTab(page, 'Count');
  await capture(page);
  await expect(total(page)).toBeVisible();
  return { pills, requests };
}

export async function choosePhoto(page: Page, buffer: Buffer, label = 'Choose a photo') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name: 'tray.jpg', mimeType: 'image/jpeg', buffer });
}

/** Where the photo has come to rest on the page, measured in the browser and not by the app's arithmetic. */
export async function photoOnPage(page: Page) {
  const { left, top, scale } = await photoFrame(page)
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      for (let still = 0, last = ''; still < 4; still += 1) {
        await new Promise(requestAnimationFrame);
        const now = JSON.stringify(image.getBoundingClientRect());
        if (now !== last) [still, last] = [0, now];
      }
      const { x, y, width, height } = image.getBoundingClientRect();
      const fit = Math.min(width / image.naturalWidth, height / image.naturalHeight);
      return {
        left: x + (width - image.naturalWidth * fit) / 2,
        top: y + (height - image.naturalHeight * fit) / 2,
        scale: fit,
      };
    });
  return { scale, at: ({ x, y }: Point) => ({ x: left + x * scale, y: top + y * scale }) };
}

export async function tapPhoto(page: Page, point: Point) {
  const { x, y } = (await photoOnPage(page)).at(point);
  await page.touchscreen.tap(x, y);
}

/** Moves one finger for each pair of points, from the first to the second. */
export async function swipe(page: Page, ...fingers: [Point, Point][]) {
  const browser = await page.context().newCDPSession(page);
  const steps = 12;
  for (let step = 0; step <= steps; step += 1) {
    await browser.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      })),
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { doubleCounter, fixedReply } from '@/dev/countDouble';
import { testPorts } from '@/dev/ports';
import type { Point } from '@/features/count/rules/layout';
import { PILL_KINDS, type CountReply, type PillKind } from '@/supabase/functions/count-pills/contract';
import { trayPhoto } from '@/training/trayPhoto';
import { expect, test } from './fixtures';
import { button, choice, openTab } from './locators';

type Contents = Partial<Record<PillKind, number>>;

/** Chromium remembers its camera's size, so every tray is rendered at the same one. */
const traySize = { width: 1440, height: 1440 };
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

export async function expectTotals(
  page: Page,
  headline: string,
  { whole = 0, half = 0, capsule = 0 }: Contents,
) {
  await expect(total(page)).toHaveText(headline, { useInnerText: true });
  for (const name of [`Whole ${whole}`, `Half ${half}`, `Capsule ${capsule}`])
    await expect(choice(page, name)).toBeVisible();
}

/** The middle of each marker of a kind, as the browser draws it. */
const markersOnPage = (page: Page, kind: PillKind) =>
  page.getByTestId(`markers-${kind}`).evaluateAll((paths: SVGPathElement[]) =>
    paths.flatMap((path) => {
      const probe = path.cloneNode() as SVGPathElement;
      path.after(probe);
      const middles = (path.getAttribute('d') ?? '').split(/(?=M)/).map((shape) => {
        probe.setAttribute('d', shape);
        const { x, y, width, height } = probe.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      });
      probe.remove();
      return middles;
    }),
  );

/** Each of these pills has a marker of its kind on it, and there are no others. */
export async function expectMarkersOn(page: Page, pills: (Point & { kind: PillKind })[]) {
  await expect(async () => {
    const { at } = await photoOnPage(page);
    for (const kind of PILL_KINDS) {
      const markers = await markersOnPage(page, kind);
      const places = pills.filter((pill) => pill.kind === kind).map(at);
      expect(markers.length).toBe(places.length);
      expect(places.filter(({ x, y }) => !markers.some((on) => Math.hypot(on.x - x, on.y - y) < 4))).toEqual(
        [],
      );
    }
  }).toPass({ timeout: 30_000 });
}

/** The check's tray as a phone stores it: large, on its side, with an EXIF turn. `pills` are at 1,600 px. */
export async function sidewaysPhoto() {
  const { jpeg, pills } = await trayPhoto({ seed: 7, ...checkTray, width: 1200, height: 1600 });
  const turned = await sharp(jpeg).rotate(-90).toBuffer();
  return {
    sideways: await sharp(turned).resize(2400).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    pills,
  };
}

/** The tray's chute, where no pill lies. */
export const bareSpot = { x: 130, y: 700 };

/** Has the double find this many whole tablets in the next photo. */
export async function nextTray(page: Page, whole: number) {
  const { pills } = await trayOf(checkTray);
  await doubleCounter(page, fixedReply(pills.filter(({ kind }) => kind === 'whole').slice(0, whole)));
}

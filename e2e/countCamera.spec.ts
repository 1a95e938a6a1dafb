import sharp from 'sharp';
import { doubleCounter, fixedReply } from '@/dev/countDouble';
import {
  bareSpot,
  capture,
  checkTray,
  choosePhoto,
  countTray,
  expectMarkersOn,
  expectTotals,
  nextTray,
  photoFrame,
  putUnderCamera,
  sidewaysPhoto,
  tapPhoto,
  total,
  withCamera,
} from './count';
import { expect, test } from './fixtures';
import { button, choice, openTab, sheet } from './locators';

withCamera();

test.describe('the photo', () => {
  test('a large EXIF-rotated photo goes out upright at 1,600 px, and the markers lie on its pills', async ({
    memberPage: page,
  }) => {
    const { sideways, pills } = await sidewaysPhoto();
    const requests = await doubleCounter(page, fixedReply(pills));
    await openTab(page, 'Count');
    await choosePhoto(page, sideways);
    await expectMarkersOn(page, pills);

    const sent = sharp(requests[0].jpeg);
    const { format, width, height, orientation = 1 } = await sent.metadata();
    expect({ format, width, height, orientation }).toEqual({
      format: 'jpeg',
      width: 1200,
      height: 1600,
      orientation: 1,
    });
    // The pills are white and the tray is blue, so their red tells them apart.
    const red = await sent.blur(4).extractChannel('red').raw().toBuffer();
    expect(pills.filter(({ x, y }) => red[Math.round(y) * width + Math.round(x)] < 170)).toEqual([]);
    await expect(photoFrame(page).locator('img')).toHaveAttribute(
      'src',
      `data:image/jpeg;base64,${requests[0].jpeg.toString('base64')}`,
    );
  });

  test('a file that is no photo is refused, and an empty tray says that no pills were found', async ({
    memberPage: page,
  }) => {
    const requests = await doubleCounter(page, fixedReply([]));
    await openTab(page, 'Count');
    await choosePhoto(page, Buffer.from('not a photo'));
    await expect(page.getByRole('alert')).toContainText('could not be opened as a photo');
    expect(requests).toEqual([]);
    await capture(page);
    await expect(page.getByText('No pills were found.')).toBeVisible();
    await tapPhoto(page, bareSpot);
    await expectTotals(page, '1 tablet unit', { whole: 1 });
  });
});

test.describe('the camera', () => {
  test('check 9: with the camera denied, Count explains and offers "Open settings"', async ({
    member,
    openDevice,
  }) => {
    const page = await openDevice(member, { permissions: [] });
    await openTab(page, 'Count');
    await expect(page.getByText('Yaksem photographs your tray to count the pills on it.')).toBeVisible();
    await button(page, 'Open settings').click();
    await expect(sheet(page)).toContainText('set Camera to Allow');
    await button(page, 'Done').click();
    await page.context().grantPermissions(['camera']);
    await expect(button(page, 'Capture')).toBeEnabled();
  });

  test('it runs only while its screen is in front, and one that cannot start says so', async ({
    memberPage: page,
  }) => {
    const camera = await page.evaluateHandle(() => {
      const start = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      const state = { taken: true, warm: Promise.withResolvers<void>(), streams: [] as MediaStream[] };
      navigator.mediaDevices.getUserMedia = async (wanted) => {
        if (state.taken) throw new DOMException('In use', 'NotReadableError');
        const stream = await start(wanted);
        state.streams.push(stream);
        await state.warm.promise;
        return stream;
      };
      return state;
    });
    const expectRunning = (count: number) =>
      expect
        .poll(() => camera.evaluate(({ streams }) => streams.filter(({ active }) => active).length))
        .toBe(count);

    await openTab(page, 'Count');
    await expect(page.getByText('No camera is available')).toBeVisible();
    await camera.evaluate((state) => (state.taken = false));
    await button(page, 'Retry').click();
    await expectRunning(1);
    await openTab(page, 'Me');
    await camera.evaluate(({ warm }) => warm.resolve());
    await expectRunning(0);

    await countTray(page, checkTray);
    await expectRunning(0);
    await button(page, 'Count again').click();
    await expectRunning(1);
  });
});

test.describe('trouble', () => {
  test('offline it says "Counting needs a connection.", and counts the photo once there is one', async ({
    memberPage: page,
  }) => {
    await nextTray(page, 20);
    await page.context().setOffline(true);
    await openTab(page, 'Count');
    await expect(page.getByText('Counting needs a connection.')).toBeVisible();
    await capture(page);
    await expect(page.getByRole('alert')).toContainText('Counting needs a connection.');
    await page.context().setOffline(false);
    await expect(total(page)).toHaveText('20 tablet units');
  });

  test('a time-out, a 429 and other failures each say so, and Retry sends the same photo', async ({
    memberPage: page,
  }) => {
    const reply = fixedReply(await putUnderCamera(checkTray));
    const requests = await doubleCounter(
      page,
      'silence',
      'rate_limited',
      'unavailable',
      'dropped',
      'unauthorized',
      reply,
    );
    await page.clock.install();
    await openTab(page, 'Count');
    await capture(page);
    await expect(page.getByText('Counting…')).toBeVisible();
    await expect.poll(() => requests.length).toBe(1);
    await page.clock.fastForward(15_000);

    for (const failure of ['in 15 seconds', '30 photos a minute', 'had a problem', 'could not be reached']) {
      await expect(page.getByRole('alert')).toContainText(failure);
      await button(page, 'Retry').click();
    }
    // The stale token is renewed without the user.
    await expect(total(page)).toHaveText('21 tablet units');
    expect(requests.map(({ jpeg }) => jpeg.length > 0 && jpeg.equals(requests[0].jpeg))).toEqual(
      Array(6).fill(true),
    );
  });

  test('a photo that the function refuses is not offered a Retry', async ({ memberPage: page }) => {
    await doubleCounter(page, 'damaged_jpeg');
    await openTab(page, 'Count');
    await capture(page);
    await expect(page.getByRole('alert')).toContainText('Take a new photo');
    await expect(button(page, 'Retry')).toBeHidden();
  });
});

test.describe('the real model', () => {
  test('check 7: a rendered tray fed through the camera is whole 20, half 2 and 21 tablet units', async ({
    memberPage: page,
  }) => {
    const pills = await putUnderCamera(checkTray);
    await openTab(page, 'Count');
    await capture(page);
    await expectTotals(page, '21 tablet units', checkTray);
    await expectMarkersOn(page, pills);
  });

  test('501 pills count as 501, with the warning', async ({ memberPage: page }) => {
    await putUnderCamera({ whole: 501 });
    await openTab(page, 'Count');
    await choice(page, 'Tablet').click();
    await capture(page);
    await expectTotals(page, '501 tablet units', { whole: 501 });
    await expect(page.getByText('Spread the pills out')).toBeVisible();
  });
});

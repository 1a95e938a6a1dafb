import sharp from 'sharp';
import { chromiumPath } from '@/dev/browser';
import { doubleCounter, fixedReply } from '@/dev/countDouble';
import { capture } from './count';
import { expect, test } from './fixtures';
import { button, openTab } from './locators';

// Without a film, Chromium's camera has several sizes and starts at 640 × 480, as a real one does.
test.use({
  permissions: ['camera'],
  launchOptions: { executablePath: chromiumPath(), args: ['--use-fake-device-for-media-stream'] },
});

test('a browser’s camera gives 1,600 px, however soon the shutter is pressed', async ({
  memberPage: page,
}) => {
  const requests = await doubleCounter(page, fixedReply([]));
  await openTab(page, 'Count');
  for (let photo = 0; photo < 4; photo += 1) {
    await capture(page);
    await button(page, 'Count again').click();
    expect((await sharp(requests[photo].jpeg).metadata()).width).toBe(1600);
  }
});

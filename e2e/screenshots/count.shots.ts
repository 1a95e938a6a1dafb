import { doubleCounter, fixedReply } from '@/dev/countDouble';
import { choosePhoto, photoOnPage, putUnderCamera, trayOf, withCamera } from '@/e2e/count';
import { expect } from '@/e2e/fixtures';
import { button, field, openTab } from '@/e2e/locators';
import type { CountReply } from '@/supabase/functions/count-pills/contract';
import { tour } from './tour';

withCamera();

tour('count', async ({ t, member, open, shot }) => {
  const page = await open(member);
  const press = (label: string) => button(page, label).click();
  async function result(name: string, jpeg: Buffer, reply: CountReply) {
    await doubleCounter(page, reply);
    await choosePhoto(page, jpeg, t('count.camera.gallery'));
    await photoOnPage(page);
    await shot(page, name);
  }

  const pills = await putUnderCamera({ whole: 28, half: 2 });
  await doubleCounter(page, fixedReply(pills, { doubts: [pills[3]] }));
  await openTab(page, t('shell.tabs.count'));
  await press(t('count.target.set'));
  await field(page, t('count.target.field')).fill('30');
  await shot(page, 'target');
  await press(t('common.done'));
  await expect(button(page, t('count.camera.capture'))).toBeEnabled();
  await shot(page, 'camera');
  await press(t('count.camera.capture'));
  await photoOnPage(page);
  await shot(page, 'result');
  await press(t('count.doubts.show'));
  await photoOnPage(page);
  await shot(page, 'doubt');
  await press(t('count.correct.title'));
  await shot(page, 'correct');
  await press(t('common.dismiss'));

  await press(t('count.result.addTray'));
  await expect(button(page, t('count.camera.capture'))).toBeEnabled();
  await shot(page, 'camera-adding');
  const mixed = await trayOf({ whole: 40, half: 3, capsule: 4 });
  const asTablets = mixed.pills.map((pill) => ({ ...pill, kind: 'whole' as const, seen_as: pill.kind }));
  await result('two-trays', mixed.jpeg, fixedReply(asTablets));
  await press(t('count.offers.accept.capsule', { count: 4 }));
  await shot(page, 'mixed');
  await press(t('count.result.again'));
  await shot(page, 'next-photo');

  await press(t('count.next.new'));
  const crowded = await trayOf({ whole: 501 });
  await result('crowded', crowded.jpeg, fixedReply(crowded.pills, { warnings: ['blurred'] }));
  await press(t('count.result.zoomIn'));
  await press(t('count.result.zoomIn'));
  await photoOnPage(page);
  await shot(page, 'crowded-zoomed');
  await press(t('count.result.again'));
  await result('no-pills', (await trayOf({})).jpeg, fixedReply([]));
});

tour('count-trouble', async ({ t, member, open, shot }) => {
  const page = await open(member);
  await doubleCounter(page, 'rate_limited', 'silence');
  await openTab(page, t('shell.tabs.count'));
  await button(page, t('count.camera.capture')).click();
  await expect(page.getByText(t('count.failure.tooMany.title'))).toBeVisible();
  await shot(page, 'too-many');
  await button(page, t('common.retry')).click();
  await shot(page, 'counting');
  await page.context().setOffline(true);
  await shot(page, 'offline');
  await button(page, t('common.back')).click();
  await shot(page, 'camera-offline');

  await openTab(page, t('shell.tabs.me'));
  await page.context().setOffline(false);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotReadableError'));
  });
  await openTab(page, t('shell.tabs.count'));
  await expect(page.getByText(t('count.noCamera.title'))).toBeVisible();
  await shot(page, 'no-camera');

  const denied = await open(member, { permissions: [] });
  await openTab(denied, t('shell.tabs.count'));
  await expect(button(denied, t('count.denied.open'))).toBeVisible();
  await shot(denied, 'denied');
  await button(denied, t('count.denied.open')).click();
  await shot(denied, 'browser-steps');
});

import { sampleLectures } from '@/dev/samples';
import { expect } from '@/e2e/fixtures';
import {
  expectVideo,
  lectureCard,
  lectureCards,
  lectureRequests,
  openShelf,
  seedProgress,
  videoRequests,
} from '@/e2e/learn';
import { button, choice, field, openTab } from '@/e2e/locators';
import { tour } from './tour';

tour('learn', async ({ t, language, member, open, shot }) => {
  const shelf = await openShelf();
  const page = await shelf.showOn(await open(member));
  const shotOf = async (text: string, name: string) => {
    await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
    await shot(page, name);
  };
  const refuseLectures = (when?: Promise<void>) =>
    page.route(lectureRequests, async (route) => {
      await when;
      await route.fulfill({ status: 500, json: { message: 'Down' } });
    });

  let answer = () => {};
  await refuseLectures(new Promise((resolve) => (answer = resolve)));
  await openTab(page, t('shell.tabs.learn'));
  await shot(page, 'loading');
  answer();
  await shotOf(t('learn.list.failed'), 'failed');
  await page.unroute(lectureRequests);
  await button(page, t('common.retry')).click();
  await shotOf(t('learn.empty'), 'empty');

  const [cough, child] = await shelf.publish(sampleLectures(language, shelf.videoHost));
  await seedProgress(member, child, child.duration_s, true);
  await seedProgress(member, cough, 130);
  await page.reload();
  await shotOf(t('learn.list.continue'), 'list');
  await choice(page, t('learn.topics.expansion')).click();
  await shot(page, 'course');
  await field(page, t('learn.list.search')).fill(language === 'ko' ? '처방' : 'prescr');
  await choice(page, t('learn.topics.otc')).click();
  await shotOf(t('learn.list.noMatch'), 'no-match');
  await button(page, t('learn.list.searchAll')).click();
  await shot(page, 'search');
  await button(page, t('common.clearSearch')).click();

  await lectureCard(page, cough).click();
  await expectVideo(page, { playedFrom: 130 });
  await shot(page, 'player');
  await button(page, `${t('learn.player.speed')} 1×`).click();
  await shot(page, 'speed');
  await choice(page, '1.25×').click();
  await page.getByRole('slider').press('End');
  await lectureCards(page).scrollIntoViewIfNeeded();
  await shotOf(t('learn.ending.playNext'), 'up-next');

  await page.context().setOffline(true);
  await button(page, t('learn.ending.playNext')).click();
  await shotOf(t('learn.trouble.offline.title'), 'offline');
  await page.route(videoRequests, (route) => route.fulfill({ status: 404 }));
  await page.context().setOffline(false);
  await expect(page.getByText(t('common.offline'), { exact: true })).toHaveCount(0);
  await button(page, t('common.retry')).click();
  await shotOf(t('learn.trouble.unplayable.title'), 'dead-link');

  await shelf.close();
  await page.reload();
  await shotOf(t('learn.missing.title'), 'withdrawn');
});

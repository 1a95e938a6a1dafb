import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { sql } from '@/dev/database';
import { publishLectures, type NewLecture } from '@/dev/lectures';
import type { TestMember } from '@/dev/members';
import { videoFolder } from '@/dev/samples';
import { serve } from '@/dev/serve';
import { fetchProgress, upsertProgress } from '@/features/learn/api';

export const lectureRequests = '**/rest/v1/lectures?*';
export const videoRequests = '**/*.mp4?*';

export type Shelf = Awaited<ReturnType<typeof openShelf>>;

/**
 * One test's lectures and their video host. Lectures belong to everyone and tests share a database, so each
 * link carries a tag, and the test's pages ask the server for that tag only.
 */
export async function openShelf() {
  const host = await serve(videoFolder, 0);
  const tag = randomUUID();
  return {
    videoHost: host.url,
    link: (file: string) => `${host.url}/${file}?${tag}`,
    publish: (lectures: NewLecture[]) =>
      publishLectures(
        lectures.map(({ video_url = `${host.url}/cough-and-cold.mp4`, ...rest }) => ({
          ...rest,
          video_url: `${video_url}?${tag}`,
        })),
      ),
    async showOn(page: Page) {
      await page
        .context()
        .route(lectureRequests, (route) =>
          route.continue({ url: `${route.request().url()}&video_url=like.*${tag}` }),
        );
      return page;
    },
    async close() {
      host.stop();
      await sql('delete from public.lectures where video_url like $1', [`%${tag}`]);
    },
  };
}

/** Puts progress on the server, as another device would. */
export const seedProgress = (
  member: TestMember,
  lecture: { id: string },
  position_s: number,
  completed = false,
) =>
  upsertProgress(member.client, {
    user_id: member.id,
    lecture_id: lecture.id,
    position_s,
    completed,
    updated_at: new Date().toISOString(),
  });

export const serverProgress = async (member: TestMember, lecture: { id: string }) =>
  (await fetchProgress(member.client, member.id)).find(({ lecture_id }) => lecture_id === lecture.id);

export const lectureCards = (page: Page) => page.getByRole('main').getByTestId('lecture');

export const lectureCard = (page: Page, { title }: { title: string }) =>
  lectureCards(page).filter({ has: page.getByText(title, { exact: true }) });

/** What the browser's own player says. `playedFrom` is the earliest second that it has shown in motion. */
export const videoState = (page: Page) =>
  page.locator('video').evaluate(({ currentTime, paused, playbackRate, played }: HTMLVideoElement) => ({
    second: Math.floor(currentTime),
    playedFrom: played.length > 0 ? Math.floor(played.start(0)) : null,
    paused,
    playbackRate,
  }));

export const expectVideo = (page: Page, state: Partial<Awaited<ReturnType<typeof videoState>>>) =>
  expect.poll(() => videoState(page), { intervals: [50] }).toMatchObject(state);

import { sql } from '@/dev/database';
import { serve } from '@/dev/serve';
import { formatClock } from '@/lib/format';
import { samples, type Language } from './catalogue';

export const videoFolder = 'dev/samples/videos';

const marks = {
  en: { tag: 'sample', notice: 'A sample, not clinical guidance.', other: 'ko' },
  ko: { tag: '샘플', notice: '체험용 샘플이며 임상 지침이 아니에요.', other: 'en' },
} as const;

/** The samples as rows of `lectures`. The notes hold the other language's title, so either finds them. */
export function sampleLectures(language: Language, videoHost: string) {
  const { tag, notice, other } = marks[language];
  return samples.map((sample, index) => ({
    title: `${sample[language]} (${tag})`,
    category: sample.topic,
    video_url: `${videoHost}/${sample.name}.mp4`,
    duration_s: sample.seconds,
    notes: [
      sample[other],
      notice,
      ...sample.chapters.map((chapter) => `${formatClock(chapter.start)} ${chapter[language].join('\n')}`),
    ].join('\n'),
    sort: 10 * (index + 1),
  }));
}

/**
 * Serves the sample videos and publishes their lectures in the local database, in this computer's
 * language. A restart renews only the links, so progress and an admin's edits stay.
 */
export async function serveSampleLectures() {
  const host = await serve(videoFolder, 0);
  const language = new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ko') ? 'ko' : 'en';
  await sql(
    `insert into public.lectures (id, title, category, video_url, duration_s, notes, sort, published)
     select md5(split_part(video_url, '/', -1))::uuid, title, category, video_url, duration_s, notes, sort, true
     from json_populate_recordset(null::public.lectures, $1)
     on conflict (id) do update set video_url = excluded.video_url`,
    [JSON.stringify(sampleLectures(language, host.url))],
  );
  return host;
}

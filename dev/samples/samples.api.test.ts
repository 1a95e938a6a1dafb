import { expect, onTestFinished, test } from 'vitest';
import { newMember } from '@/dev/members';
import { fetchLectures } from '@/features/learn/api';
import { courseOf } from '@/features/learn/rules/course';
import { topics } from '@/features/learn/rules/lecture';
import { chaptersOf, readNotes } from '@/features/learn/rules/notes';
import { serveSampleLectures } from '.';

/** An MP4's header gives its length as ticks a second, then ticks. */
function secondsOf(start: Buffer) {
  const header = start.indexOf('mvhd');
  return start.readUInt32BE(header + 20) / start.readUInt32BE(header + 16);
}

test('a restart serves the same three samples for each topic, with chapters and a video of their length', async () => {
  const { client } = await newMember();
  const listed = async () =>
    (await fetchLectures(client)).filter(({ title }) => /\((sample|샘플)\)$/.test(title));
  (await serveSampleLectures()).stop();
  const before = await listed();
  onTestFinished((await serveSampleLectures()).stop);
  const samples = await listed();

  expect(samples.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  expect(topics.map((topic) => courseOf(samples, topic).length)).toEqual([3, 3, 3, 3]);
  for (const { video_url, duration_s, notes } of samples) {
    const reply = await fetch(video_url, { headers: { Range: 'bytes=0-999' } });
    expect([reply.status, secondsOf(Buffer.from(await reply.arrayBuffer()))]).toEqual([206, duration_s]);
    expect(chaptersOf(readNotes(notes ?? '')).length).toBeGreaterThanOrEqual(3);
  }
});

import { expect, test } from 'vitest';
import { sql } from '@/dev/database';
import { documentedSql } from '@/dev/documentedSql';
import { newMember } from '@/dev/members';
import { fetchLectures, fetchProgress, upsertProgress } from './api';
import { chaptersOf, readNotes } from './rules/notes';

const page = 'admin-lectures.md';

test('the admin’s page takes a lecture from draft to deletion', async () => {
  const { client, id: user_id } = await newMember();
  const [{ id }] = await sql<{ id: string }>(documentedSql(page, 'Add a lecture'));
  const seen = async () => (await fetchLectures(client)).find((lecture) => lecture.id === id);
  const after = (heading: string) => sql(documentedSql(page, heading, { LECTURE_ID: id })).then(seen);
  expect(await seen()).toBeUndefined();

  expect(await after('Publish it')).toMatchObject({ category: 'otc', duration_s: 482 });
  await upsertProgress(client, {
    user_id,
    lecture_id: id,
    position_s: 482,
    completed: true,
    updated_at: new Date().toISOString(),
  });
  expect(await sql(documentedSql(page, 'See the catalogue'))).toContainEqual(
    expect.objectContaining({ id, published: true, begun_by: '1', finished_by: '1' }),
  );

  expect(await after('Change the order')).toMatchObject({ sort: 15 });
  const notes = (await after('Write chapters'))?.notes ?? '';
  expect(chaptersOf(readNotes(notes)).map(({ start }) => start)).toEqual([0, 95, 380]);
  expect(await after('Replace the video')).toMatchObject({ duration_s: 465 });

  expect(await after('Withdraw a lecture')).toBeUndefined();
  expect(await fetchProgress(client, user_id)).toHaveLength(1);
  await after('Delete a lecture');
  expect(await fetchProgress(client, user_id)).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import type { Lecture } from '@/features/learn/rules/lecture';
import type { Progress } from '@/features/learn/rules/progress';
import { sql } from './database';

export type NewLecture = Partial<Lecture> & { published?: boolean };

/** A lecture for a test, as long as the first sample video. */
export const testLecture = (fields: Partial<Lecture> = {}): Lecture => ({
  id: randomUUID(),
  title: 'Lecture',
  category: 'otc',
  video_url: 'http://127.0.0.1/lecture.mp4',
  duration_s: 360,
  notes: '',
  sort: 0,
  ...fields,
});

/** Adds lectures to the local database, sorted as given unless they say otherwise. */
export async function publishLectures(lectures: NewLecture[]) {
  const rows = lectures.map((fields, sort) => ({ published: true, ...testLecture({ sort, ...fields }) }));
  await sql('insert into public.lectures select * from json_populate_recordset(null::public.lectures, $1)', [
    JSON.stringify(rows),
  ]);
  return rows;
}

/** A device's record of progress, saved `minute` minutes into a day. */
export const testProgress = (
  position_s: number,
  { completed = false, pending = false, minute = 0 } = {},
): Progress => ({
  user_id: 'member',
  lecture_id: 'lecture',
  position_s,
  completed,
  pending,
  updated_at: new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString(),
});

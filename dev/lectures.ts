import { randomUUID } from 'node:crypto';
import type { Lecture } from '@/features/learn/rules/lecture';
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

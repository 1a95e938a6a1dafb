import { z } from 'zod';
import type { CollectionSpec, Records } from '@/lib/deviceRecords';
import { stamp } from '@/lib/schemas';
import type { Lecture } from './lecture';

export const progressRowSchema = z.object({
  user_id: z.string(),
  lecture_id: z.string(),
  position_s: z.int().nonnegative(),
  completed: z.boolean(),
  updated_at: stamp,
});
export type ProgressRow = z.infer<typeof progressRowSchema>;

/** How far a member is in a lecture. */
export type Place = Pick<ProgressRow, 'position_s' | 'completed'>;
export type Progress = ProgressRow & { pending: boolean };
export type ProgressByLecture = Records<Progress>;

export const progressCollection: CollectionSpec<Progress> = {
  name: 'lectureProgress',
  schema: progressRowSchema.extend({ pending: z.boolean() }),
  isUnsent: ({ pending }) => pending,
};

/** A lecture is done at 95%. */
export const isAtEnd = (position: number, duration: number) => position * 100 >= duration * 95;

/** Where a lecture opens. A finished one starts again, and a second viewing is resumed like the first. */
export function resumePosition({ duration_s }: Lecture, place: Place | undefined) {
  return !place || (place.completed && isAtEnd(place.position_s, duration_s)) ? 0 : place.position_s;
}

/** The seconds of a lecture that count as watched. */
export function secondsWatched({ duration_s }: Lecture, place: Place | undefined) {
  return place?.completed ? duration_s : Math.min(place?.position_s ?? 0, duration_s);
}

/** The server's rule, on the device: the later position wins, and a finish is never undone. */
export function withServerRow(held: Progress | undefined, row: ProgressRow): Progress {
  if (held && held.updated_at >= row.updated_at)
    return row.completed && !held.completed ? { ...held, completed: true } : held;
  const finishUnsent = Boolean(held?.pending && held.completed && !row.completed);
  return { ...row, completed: row.completed || finishUnsent, pending: finishUnsent };
}

import { z } from 'zod';

export const topics = ['otc', 'rx', 'supplement', 'expansion'] as const;
export type Topic = (typeof topics)[number];

export const lectureSchema = z.object({
  id: z.string(),
  title: z.string(),
  category: z.enum(topics),
  video_url: z.string(),
  duration_s: z.int().positive(),
  /** Null when the device's offline copy had no room for them. */
  notes: z.string().nullable(),
  sort: z.int(),
});
export type Lecture = z.infer<typeof lectureSchema>;

/** The admin's order. Ties go by topic and then by title, so that every device agrees. */
export const inAdminOrder = (lectures: Lecture[]) =>
  [...lectures].sort(
    (a, b) =>
      a.sort - b.sort ||
      topics.indexOf(a.category) - topics.indexOf(b.category) ||
      Number(a.title > b.title) - Number(a.title < b.title),
  );

import { z } from 'zod';
import { stamp } from '@/lib/schemas';

export const siteTypes = ['clinic_building', 'street', 'hospital_gate'] as const;
/** Of a question and of a message. */
export const maxTextLength = 2000;

export const messageSchema = z.object({
  id: z.string(),
  sender_id: z.string(),
  /** Its place in the thread, from 1. Erased messages leave gaps. */
  number: z.number(),
  body: z.string(),
  created_at: stamp,
});
export type Message = z.infer<typeof messageSchema>;

/** A consultation as the list shows it. Until there is a message, the question is the last one. */
export const summarySchema = z.object({
  id: z.string(),
  user_id: z.string(),
  advisor_id: z.string().nullable(),
  other_name: z.string().nullable(),
  region: z.string(),
  site_type: z.enum(siteTypes),
  status: z.enum(['open', 'assigned', 'answered', 'closed']),
  closed_at: stamp.nullable(),
  waiting_since: stamp.nullable(),
  /** Goes up when the advisor changes or messages are erased. */
  revision: z.number(),
  last_text: z.string(),
  last_sender_id: z.string(),
  last_at: stamp,
  last_number: z.number(),
  read_up_to: z.number(),
  unread: z.number(),
});
export type Summary = z.infer<typeof summarySchema>;
export type Status = Summary['status'];

export const threadSchema = summarySchema.extend({
  budget: z.number(),
  question: z.string(),
  scenario_id: z.string().nullable(),
  scenario: z.record(z.string(), z.unknown()).nullable(),
  created_at: stamp,
  /** The latest messages, oldest first, with none missing between them. */
  messages: messageSchema.array(),
  hasOlder: z.boolean(),
});
export type Thread = z.infer<typeof threadSchema>;

/** What a poll brings. */
export const newsSchema = threadSchema.pick({
  status: true,
  closed_at: true,
  revision: true,
  messages: true,
});

export function withNews(thread: Thread, news: z.infer<typeof newsSchema>): Thread {
  const last = news.messages.at(-1);
  if (!last && news.status === thread.status) return thread;
  return {
    ...thread,
    ...news,
    messages: [...thread.messages, ...news.messages],
    ...(last && {
      last_text: [...last.body].slice(0, 120).join(''),
      last_sender_id: last.sender_id,
      last_at: last.created_at,
      last_number: last.number,
    }),
  };
}

/** Whether the list knows of something that the device's copy of the thread lacks. */
export const isBehind = (thread: Thread, summary: Summary) =>
  (['status', 'revision', 'last_number'] as const).some((key) => thread[key] !== summary[key]);

import type { SupabaseClient } from '@supabase/supabase-js';
import { nilId, request, requestAll } from '@/lib/request';
import { inAdminOrder, lectureSchema } from './rules/lecture';
import { progressRowSchema, type ProgressRow } from './rules/progress';

/** Every published lecture, in the admin's order. */
export function fetchLectures(client: SupabaseClient) {
  return requestAll(client, lectureSchema, (last, limit) =>
    client
      .from('lectures')
      .select()
      .gt('id', last?.id ?? nilId)
      .order('id')
      .limit(limit),
  ).then(inAdminOrder);
}

export function fetchProgress(client: SupabaseClient, userId: string) {
  return requestAll(client, progressRowSchema, (last, limit) =>
    client
      .from('lecture_progress')
      .select()
      .eq('user_id', userId)
      .gt('lecture_id', last?.lecture_id ?? nilId)
      .order('lecture_id')
      .limit(limit),
  );
}

/** Offers a row and returns what the server made of it and the one that it had. */
export function upsertProgress(client: SupabaseClient, row: ProgressRow) {
  return request(client, progressRowSchema, () =>
    client.from('lecture_progress').upsert(progressRowSchema.parse(row)).select().single(),
  );
}

const replyWaitMs = 5000;

/** Whether any reply comes. A phone can be on a network that leads nowhere. */
export async function isServerInReach(client: SupabaseClient) {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), replyWaitMs);
  const { status } = await client.rpc('server_time').abortSignal(waiting.signal);
  clearTimeout(timer);
  return status !== 0;
}

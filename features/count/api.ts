import type { SupabaseClient } from '@supabase/supabase-js';
import { withFreshToken } from '@/lib/request';
import { COUNT_ERROR_STATUS, COUNT_FUNCTION } from '@/supabase/functions/count-pills/contract';
import { replySchema } from './rules/reply';
import type { Shot } from './rules/tray';

export const timeLimitSeconds = 15;

export type CountFailure = 'offline' | 'unreachable' | 'timeout' | 'tooMany' | 'badPhoto' | 'server';

export class CountError extends Error {
  readonly failure: CountFailure;

  constructor(failure: CountFailure) {
    super(`The photo was not counted: ${failure}`);
    this.failure = failure;
  }
}

const failures: Record<number, CountFailure> = {
  [COUNT_ERROR_STATUS.rate_limited]: 'tooMany',
  [COUNT_ERROR_STATUS.too_large]: 'badPhoto',
  [COUNT_ERROR_STATUS.not_jpeg]: 'badPhoto',
  [COUNT_ERROR_STATUS.damaged_jpeg]: 'badPhoto',
};

type CountRequest = Pick<Shot, 'jpeg' | 'mode'>;

async function ask(client: SupabaseClient, { jpeg, mode }: CountRequest, signal: AbortSignal) {
  const send = () =>
    client.functions.invoke<unknown>(`${COUNT_FUNCTION}?mode=${mode}`, { body: jpeg, signal });
  const sent = await withFreshToken(client, send, ({ response }) => response?.status);
  if (!sent.response) throw new CountError('unreachable');
  const reply = replySchema.safeParse(sent.data);
  if (!reply.success) throw new CountError(failures[sent.response.status] ?? 'server');
  return reply.data;
}

/** Has a photo counted. The SDK's own time limit would not cover its wait for a fresh token; this one does. */
export function countPills(client: SupabaseClient, request: CountRequest, cancelled?: AbortSignal) {
  const sending = new AbortController();
  cancelled?.addEventListener('abort', () => sending.abort());
  let timer: ReturnType<typeof setTimeout>;
  const timeUp = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new CountError('timeout'));
      sending.abort();
    }, timeLimitSeconds * 1000);
  });
  return Promise.race([ask(client, request, sending.signal), timeUp]).finally(() => clearTimeout(timer));
}

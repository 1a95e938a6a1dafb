import type { PostgrestError, SupabaseClient } from '@supabase/supabase-js';
import type { ZodType } from 'zod';

type Query = PromiseLike<{ data: unknown; error: PostgrestError | null; status: number }>;

/** A failed call to the database. `status` is 0 when no reply came. */
export class RequestError extends Error {
  readonly code: string;
  readonly status: number;

  constructor(error: Pick<PostgrestError, 'message' | 'code'>, status: number) {
    super(error.message);
    this.code = error.code;
    this.status = status;
  }
}

export const hasCode = (error: unknown, code: string): error is RequestError =>
  error instanceof RequestError && error.code === code;

/** Whether the server turned down this one call, while others may still get through. */
export const isRefusal = (error: unknown) =>
  error instanceof RequestError && error.status !== 0 && error.status !== 401;

export const isForeignKeyViolation = (error: unknown) => hasCode(error, '23503');

/** Makes a call. If its token was stale, the token is refreshed and the call made once more. */
export async function withFreshToken<Reply>(
  client: SupabaseClient,
  send: () => PromiseLike<Reply>,
  statusOf: (reply: Reply) => number | undefined,
) {
  const reply = await send();
  return statusOf(reply) === 401 && !(await client.auth.refreshSession()).error ? send() : reply;
}

/** Runs a query and parses its reply. */
export async function request<Reply>(client: SupabaseClient, schema: ZodType<Reply>, query: () => Query) {
  const reply = await withFreshToken(client, query, ({ status }) => status);
  if (reply.error) throw new RequestError(reply.error, reply.status);
  return schema.parse(reply.data);
}

/** The server cuts a reply at this many rows without saying so. */
const pageSize = 1000;

/** Reads a whole list. `page` asks for `limit` rows in the order of a unique key, after the row `last`. */
export async function requestAll<Row>(
  client: SupabaseClient,
  schema: ZodType<Row>,
  page: (last: Row | undefined, limit: number) => Query,
) {
  const rows: Row[] = [];
  for (;;) {
    const next = await request(client, schema.array(), () => page(rows.at(-1), pageSize));
    rows.push(...next);
    if (next.length < pageSize) return rows;
  }
}

/** Sorts before every id, so it starts a list that is paged by id. */
export const nilId = '00000000-0000-0000-0000-000000000000';

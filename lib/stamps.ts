import type { SupabaseClient } from '@supabase/supabase-js';
import { hasCode, request } from './request';
import { stamp } from './schemas';

/** The stamp of an edit made at `time`. It is later than the version that was edited, on a slow clock too. */
export const stampAfter = (previous: string | null | undefined, time = Date.now()) =>
  new Date(Math.max(time, previous ? Date.parse(previous) + 1 : 0)).toISOString();

const stampAhead = '22008';

/**
 * Sends a row that this device stamped. If the server finds the stamp ahead of its own clock, the row
 * goes again with the time of the edit by that clock, and still later than `basedOn`.
 */
export async function sendStamped<Row extends { updated_at: string }, Reply>(
  client: SupabaseClient,
  send: (client: SupabaseClient, row: Row) => Promise<Reply>,
  row: Row,
  basedOn?: string | null,
) {
  try {
    return await send(client, row);
  } catch (error) {
    if (!hasCode(error, stampAhead)) throw error;
    const serverNow = Date.parse(await request(client, stamp, () => client.rpc('server_time')));
    const age = Math.max(0, Date.now() - Date.parse(row.updated_at));
    return send(client, { ...row, updated_at: stampAfter(basedOn, serverNow - age) });
  }
}

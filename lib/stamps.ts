import type { SupabaseClient } from '@supabase/supabase-js';
import { request, RequestError } from './request';
import { stamp } from './schemas';

/** The stamp of an edit made at `time`. It is later than the version that was edited, on a slow clock too. */
export const stampAfter = (previous: string | null | undefined, time = Date.now()) =>
  new Date(Math.max(time, previous ? Date.parse(previous) + 1 : 0)).toISOString();

/** Whether the server refused a row because this device's clock runs ahead. */
export const isFutureStamp = (error: unknown) => error instanceof RequestError && error.code === '22008';

/** When an edit with this device's stamp was made, by the server's clock. */
export async function byServerClock(client: SupabaseClient, deviceStamp: string) {
  const serverNow = Date.parse(await request(client, stamp, () => client.rpc('server_time')));
  return serverNow - Math.max(0, Date.now() - Date.parse(deviceStamp));
}

import type { SupabaseClient } from '@supabase/supabase-js';
import type { Collection } from '@/lib/deviceRecords';
import { isForeignKeyViolation, isRefusal } from '@/lib/request';
import { sendStamped, stampAfter } from '@/lib/stamps';
import { fetchProgress, upsertProgress } from './api';
import { withServerRow, type Progress, type ProgressRow } from './rules/progress';

type Held = Collection<Progress>;

/** Progress goes to the device first, as pending. */
export function saveProgress(held: Held, row: Omit<ProgressRow, 'updated_at'>) {
  const previous = held.store.getState()[row.lecture_id];
  const completed = row.completed || Boolean(previous?.completed);
  const updated_at = stampAfter(previous?.updated_at);
  return held.put({ [row.lecture_id]: { ...row, completed, updated_at, pending: true } });
}

async function uploadLecture(client: SupabaseClient, held: Held, id: string) {
  // A save during the upload follows at once, since it may be the last before the app is put away.
  for (let sent = held.store.getState()[id]; sent?.pending; sent = held.store.getState()[id]) {
    const kept = await sendStamped(client, upsertProgress, sent);
    if (held.store.getState()[id] === sent) await held.put({ [id]: { ...kept, pending: false } });
  }
}

/** Sends what is pending. A refused row waits for the next try, unless its lecture has been deleted. */
export async function uploadProgress(client: SupabaseClient, held: Held) {
  for (const { lecture_id } of Object.values(held.store.getState()).filter(({ pending }) => pending)) {
    try {
      await uploadLecture(client, held, lecture_id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (isForeignKeyViolation(error)) await held.remove(lecture_id);
    }
  }
}

/** Takes in what other devices have watched, and forgets lectures that have been deleted. */
export async function downloadProgress(client: SupabaseClient, held: Held, userId: string) {
  const before = held.store.getState();
  const rows = await fetchProgress(client, userId);
  const now = held.store.getState();

  const changed = rows
    .map((row) => [row.lecture_id, withServerRow(now[row.lecture_id], row)] as const)
    .filter(([id, progress]) => progress !== now[id]);
  const onServer = new Set(rows.map(({ lecture_id }) => lecture_id));
  const gone = Object.keys(now).filter(
    (id) => !onServer.has(id) && !now[id]?.pending && now[id] === before[id],
  );
  await Promise.all([held.put(Object.fromEntries(changed)), held.remove(...gone)]);
}

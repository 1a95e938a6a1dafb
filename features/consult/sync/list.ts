import type { SupabaseClient } from '@supabase/supabase-js';
import { fetchConsultations } from '../api';
import { isBehind, type Summary } from '../rules/consultation';
import type { Device } from './device';
import { keepList } from './keep';
import { refreshThread, renameOther } from './threads';

type Listed = Map<string, Summary>;

/** Drops the read marks that the server has, and a question that arrived although its reply was lost. */
async function dropDelivered({ reads, question }: Device, listed: Listed) {
  const marks = Object.entries(reads.store.getState());
  const known = marks.filter(([id, { upTo }]) => upTo <= (listed.get(id)?.read_up_to ?? Infinity));
  await reads.remove(...known.map(([id]) => id));
  const { draft } = question.store.getState();
  if (draft?.sinceFirstSend === 'unchanged' && listed.has(draft.id)) await question.remove('draft');
}

/** Held threads follow the list, so that a reply can be read offline and what was erased leaves the device. */
async function catchUp(client: SupabaseClient, device: Device, listed: Listed) {
  for (const [id, thread] of Object.entries(device.threads.getState())) {
    const summary = listed.get(id);
    if (!thread && !summary) continue;
    if (!thread || !summary || isBehind(thread, summary)) await refreshThread(client, device, id);
    if (thread && summary && thread.other_name !== summary.other_name)
      await renameOther(device, id, summary.other_name);
  }
}

export async function refreshList(client: SupabaseClient, device: Device) {
  const all = await fetchConsultations(client, device.userId);
  const listed = new Map(all.map((summary) => [summary.id, summary]));
  await Promise.all([keepList(device, all), dropDelivered(device, listed), catchUp(client, device, listed)]);
}

import type { SupabaseClient } from '@supabase/supabase-js';
import { markRead } from '../api';
import { ifRoom, type Device } from './device';

/** The number of the last message that the user has read, on any device. */
export function readUpTo({ reads, list }: Device, id: string) {
  const summary = list.getState().all?.find((listed) => listed.id === id);
  return Math.max(reads.store.getState()[id]?.upTo ?? -1, summary?.read_up_to ?? -1);
}

export async function noteRead(device: Device, id: string, upTo: number) {
  if (upTo > readUpTo(device, id)) await ifRoom(device.reads.put({ [id]: { upTo, sent: false } }));
}

export async function sendReads(client: SupabaseClient, { reads }: Device) {
  for (const [id, mark] of Object.entries(reads.store.getState())) {
    if (mark.sent) continue;
    await markRead(client, id, mark.upTo);
    if (reads.store.getState()[id] === mark) await ifRoom(reads.put({ [id]: { ...mark, sent: true } }));
  }
}

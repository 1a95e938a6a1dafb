import type { SupabaseClient } from '@supabase/supabase-js';
import { stampAfter } from '@/lib/stamps';
import { insertMessage } from '../api';
import { inQueueOrder, isWaiting, type Outgoing } from '../rules/outgoing';
import { ifRoom, type Device } from './device';

const queue = ({ outbox }: Device) => inQueueOrder(outbox.store.getState());

export const queuedFor = (device: Device, id: string) =>
  queue(device).filter(({ consultation_id }) => consultation_id === id);

export function queueMessage(device: Device, message: Pick<Outgoing, 'id' | 'consultation_id' | 'body'>) {
  const queued_at = stampAfter(queue(device).at(-1)?.queued_at);
  return device.outbox.put({ [message.id]: { ...message, queued_at, state: 'sending' } });
}

/** Sends what waits, one at a time. A failure holds up the rest of its own thread only. */
export async function sendWaiting(client: SupabaseClient, device: Device) {
  const heldUp = new Set<string>();
  // After a sign-out the outbox takes no more writes, so a message's state cannot be what ends the loop.
  const tried = new Set<string>();
  for (;;) {
    const next = queue(device).find(
      (message) => isWaiting(message) && !tried.has(message.id) && !heldUp.has(message.consultation_id),
    );
    if (!next) return;
    const { id, consultation_id, body } = next;
    tried.add(id);
    const state = await insertMessage(client, { id, consultation_id, body, sender_id: device.userId }).catch(
      () => 'delayed' as const,
    );
    if (state === 'delayed') heldUp.add(consultation_id);
    // A poll may have found the message in the thread meanwhile, and taken it out of the queue.
    if (device.outbox.store.getState()[id]) await ifRoom(device.outbox.put({ [id]: { ...next, state } }));
  }
}

import type { SupabaseClient } from '@supabase/supabase-js';
import { closeConsultation, fetchNews, fetchOlder, fetchThread, messagesPerPoll } from '../api';
import { withNews } from '../rules/consultation';
import { isWaiting } from '../rules/outgoing';
import type { Device } from './device';
import { forgetThread, keepThread } from './keep';
import { queuedFor, sendWaiting } from './outbox';

/** Loads of one thread take turns, so that a slow reply never undoes a later one. */
function inTurn<Result>({ loads }: Device, id: string, load: () => Promise<Result>) {
  const turn = Promise.resolve(loads.get(id)).then(load, load);
  loads.set(id, turn);
  return turn;
}

async function latestThread(client: SupabaseClient, device: Device, id: string) {
  const held = device.threads.getState()[id];
  if (!held) return fetchThread(client, id);
  const news = await fetchNews(client, id, held.last_number);
  if (!news) return null;
  const followsOn = news.revision === held.revision && news.messages.length < messagesPerPoll;
  return followsOn ? withNews(held, news) : fetchThread(client, id);
}

/** Brings a thread up to date and returns it, or null if it is gone. */
export const refreshThread = (client: SupabaseClient, device: Device, id: string) =>
  inTurn(device, id, async () => {
    const queuedBefore = device.outbox.store.getState();
    const thread = await latestThread(client, device, id);
    await (thread ? keepThread(device, thread) : forgetThread(device, id));

    const arrived = queuedFor(device, id)
      .map((message) => message.id)
      .filter(
        (own) => queuedBefore[own]?.state === 'sent' || thread?.messages.some((held) => held.id === own),
      );
    await device.outbox.remove(...arrived);
    return thread;
  });

export const loadOlder = (client: SupabaseClient, device: Device, id: string) =>
  inTurn(device, id, async () => {
    const held = device.threads.getState()[id];
    if (!held?.hasOlder || !held.messages[0]) return;
    const { messages, hasOlder } = await fetchOlder(client, id, held.messages[0].number);
    await keepThread(device, { ...held, messages: [...messages, ...held.messages], hasOlder });
  });

/** The other party's new name comes with the list, since a poll leaves it out. */
export const renameOther = (device: Device, id: string, other_name: string | null) =>
  inTurn(device, id, async () => {
    const held = device.threads.getState()[id];
    if (held) await keepThread(device, { ...held, other_name });
  });

/** The advisor's waiting messages go first, since the closed thread would refuse them. */
export async function closeThread(client: SupabaseClient, device: Device, id: string) {
  await sendWaiting(client, device);
  if (queuedFor(device, id).some(isWaiting)) throw new Error('A message could not be sent first.');
  await closeConsultation(client, id);
  await refreshThread(client, device, id);
}

import { replaceEqualDeep } from '@tanstack/react-query';
import { threadsToEvict, trimList, trimThread } from '../rules/cache';
import { summarySchema, type Summary, type Thread } from '../rules/consultation';
import { ifRoom, type Device } from './device';

export async function keepList({ list, savedList }: Device, summaries: Summary[]) {
  const all = replaceEqualDeep(list.getState().all, summaries);
  if (all === list.getState().all) return;
  list.setState({ all });
  await ifRoom(savedList.put({ all: trimList(all) }));
}

/** The list with what the thread knows. A poll says nothing of waits and read marks, so those stay. */
function listedWith(all: Summary[], thread: Thread) {
  const summary = summarySchema.parse(thread);
  const { waiting_since, read_up_to, unread, ...polled } = summary;
  return all.some(({ id }) => id === thread.id)
    ? all.map((listed) => (listed.id === thread.id ? { ...listed, ...polled } : listed))
    : [...all, summary];
}

export async function keepThread(device: Device, thread: Thread) {
  const { threads, savedThreads, list } = device;
  const saved = savedThreads.store.getState();
  if (threads.getState()[thread.id] === thread && saved[thread.id]) return;
  threads.setState({ [thread.id]: thread });
  const { all } = list.getState();
  const trimmed = trimThread(thread);
  await Promise.all([
    all && keepList(device, listedWith(all, thread)),
    savedThreads.remove(...threadsToEvict(trimmed, Object.values(saved))),
    ifRoom(savedThreads.put({ [thread.id]: trimmed })),
  ]);
}

/** Erases a thread that was deleted or reassigned. The user's own unsent words stay. */
export async function forgetThread(device: Device, id: string) {
  device.threads.setState({ [id]: null });
  const rest = device.list.getState().all?.filter((summary) => summary.id !== id);
  await Promise.all([
    rest && keepList(device, rest),
    device.savedThreads.remove(id),
    device.reads.remove(id),
  ]);
}

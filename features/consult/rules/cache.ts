import type { Summary, Thread } from './consultation';

// Sizes are characters of JSON. All in Hangul, the threads take about a fifth of Android's 6 MB.
export const cacheLimits = { thread: 80_000, allThreads: 400_000, summaries: 200 };

const sizeOf = (value: unknown) => JSON.stringify(value).length;

/** How many of the first items fit into `room`. */
function countFitting(items: unknown[], room: number) {
  let used = 0;
  const overflow = items.findIndex((item) => (used += sizeOf(item) + 1) > room);
  return overflow < 0 ? items.length : overflow;
}

/** The thread with as many of its latest messages as the disk keeps. */
export function trimThread(thread: Thread): Thread {
  const room = cacheLimits.thread - sizeOf({ ...thread, messages: [] });
  const dropped = thread.messages.length - countFitting([...thread.messages].reverse(), room);
  return dropped > 0 ? { ...thread, messages: thread.messages.slice(dropped), hasOlder: true } : thread;
}

const byWorth = (a: Summary, b: Summary) =>
  Number(a.status === 'closed') - Number(b.status === 'closed') ||
  Date.parse(b.last_at) - Date.parse(a.last_at);

/** The ids of the saved threads that must make room for `incoming`: closed and long quiet ones first. */
export function threadsToEvict(incoming: Thread, saved: Thread[]) {
  const ranked = [incoming, ...saved.filter(({ id }) => id !== incoming.id).sort(byWorth)];
  return ranked.slice(countFitting(ranked, cacheLimits.allThreads)).map(({ id }) => id);
}

export const trimList = (list: Summary[]) => [...list].sort(byWorth).slice(0, cacheLimits.summaries);

import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import type { Thread } from '../rules/consultation';
import { noteRead, readUpTo } from '../sync/reads';
import { useDevice } from '../useDevice';
import type { TranscriptHandle } from './Transcript';

/**
 * Where the reader is in a thread. While they are further up, arriving messages are held back: they
 * move nothing on any platform, and stay unread.
 */
export function useReading(thread: Thread) {
  const { id, messages } = thread;
  const device = useDevice();
  const transcript = useRef<TranscriptHandle>(null);
  const [onLeavingEnd, setOnLeavingEnd] = useState<Thread>();
  const { last_number: seenUpTo, status, closed_at } = onLeavingEnd ?? thread;
  const shown = useMemo(
    () => messages.filter(({ number, sender_id }) => number <= seenUpTo || sender_id === device.userId),
    [messages, seenUpTo, device],
  );

  const [atOpening] = useState(() => ({
    read: readUpTo(device, id),
    last: device.list.getState().all?.find((summary) => summary.id === id)?.last_number ?? 0,
  }));
  const firstUnread = shown.find(
    ({ number, sender_id }) =>
      number > atOpening.read && number <= atOpening.last && sender_id !== device.userId,
  );

  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const inView = useIsFocused() && inForeground;
  useEffect(() => {
    if (inView) void noteRead(device, id, seenUpTo);
  }, [device, id, inView, seenUpTo]);

  return {
    transcript,
    shown: { ...thread, messages: shown, status, closed_at },
    firstUnreadId: firstUnread?.id,
    /** How many messages wait below. Undefined while the reader is at the end. */
    held: onLeavingEnd && messages.length - shown.length,
    onAway: (away: boolean) => setOnLeavingEnd((earlier) => (away ? (earlier ?? thread) : undefined)),
    showLatest() {
      transcript.current?.scrollToLatest();
      setOnLeavingEnd(undefined);
    },
  };
}

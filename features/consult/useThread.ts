import { useStore } from 'zustand';
import { supabase } from '@/lib/supabase';
import { refreshThread } from './sync/threads';
import { useDevice } from './useDevice';
import { useRefresh } from './useRefresh';

/** A thread, polled while its screen is in view. It is undefined until loaded, and null if it is gone. */
export function useThread(id: string, { poll = true } = {}) {
  const device = useDevice();
  return {
    thread: useStore(device.threads, (threads) => threads[id]),
    refresh: useRefresh(`thread ${id}`, () => refreshThread(supabase(), device, id), poll && 5000),
  };
}

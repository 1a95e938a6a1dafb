import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useUploader } from '@/hooks/useUploader';
import { supabase } from '@/lib/supabase';
import { isWaiting } from './rules/outgoing';
import { sendWaiting } from './sync/outbox';
import { sendReads } from './sync/reads';
import { useListRefresh } from './useConsultations';
import { useDevice } from './useDevice';
import { refreshKey } from './useRefresh';

/** Sends waiting messages and read marks and keeps the unread count current, whichever screen is open. */
export function ConsultSync() {
  const device = useDevice();
  const queries = useQueryClient();
  const messagesWait = useStore(device.outbox.store, (outbox) => Object.values(outbox).some(isWaiting));
  const marksWait = useStore(device.reads.store, (reads) => Object.values(reads).some(({ sent }) => !sent));

  useUploader('messages', messagesWait, async () => {
    await sendWaiting(supabase(), device);
    void queries.invalidateQueries({ queryKey: refreshKey });
  });
  useUploader('readMarks', marksWait, () => sendReads(supabase(), device));
  useListRefresh(30_000);
  return null;
}

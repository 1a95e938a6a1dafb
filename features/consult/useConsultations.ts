import { useMemo } from 'react';
import { useStore } from 'zustand';
import { supabase } from '@/lib/supabase';
import { refreshList } from './sync/list';
import { useDevice } from './useDevice';
import { useRefresh } from './useRefresh';

/** The user's consultations, in no order. Undefined until the device has loaded them once. */
export function useConsultations() {
  const device = useDevice();
  const { all } = useStore(device.list);
  const reads = useStore(device.reads.store);
  return useMemo(
    () =>
      all?.map((summary) =>
        (reads[summary.id]?.upTo ?? -1) >= summary.last_number ? { ...summary, unread: 0 } : summary,
      ),
    [all, reads],
  );
}

export function useListRefresh(interval: number) {
  const device = useDevice();
  return useRefresh('list', () => refreshList(supabase(), device), interval);
}

export const useUnreadCount = () => useConsultations()?.reduce((sum, { unread }) => sum + unread, 0) ?? 0;

export const useConsultationCount = () => useConsultations()?.length ?? 0;

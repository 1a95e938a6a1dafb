import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCollection, useRecord } from '@/hooks/useCollection';
import { supabase } from '@/lib/supabase';
import { fetchLectures } from './api';
import { lectureSchema } from './rules/lecture';
import { offlineCopy } from './rules/offlineCopy';
import { progressCollection } from './rules/progress';

// One record, so that the copy is replaced whole and adds one read to the app's start.
const catalogueCollection = { name: 'lectures', schema: lectureSchema.array() };

const freshForMs = 60_000;

export type Catalogue = ReturnType<typeof useCatalogue>;

/** The published lectures: the device's copy until the server answers, and undefined with neither. */
export function useCatalogue() {
  const copies = useCollection(catalogueCollection);
  const progress = useCollection(progressCollection);
  const copy = useRecord(catalogueCollection, 'all');

  const { data, isError, fetchStatus, refetch } = useQuery({
    queryKey: ['lectures'],
    async queryFn() {
      const lectures = await fetchLectures(supabase());
      const all = replaceEqualDeep(copy, offlineCopy(lectures, progress.store.getState()));
      // On a full device the lectures still show; only the offline copy is missed.
      if (all !== copy) copies.put({ all }).catch(() => undefined);
      return lectures;
    },
    enabled: useIsFocused(),
    staleTime: ({ state }) => (state.data?.length ? freshForMs : 0),
  });
  return { lectures: data ?? copy, isError, fetchStatus, refetch };
}

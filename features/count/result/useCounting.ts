import { useQuery } from '@tanstack/react-query';
import { useOnline } from '@/hooks/useOnline';
import { supabase } from '@/lib/supabase';
import { CountError, countPills, type CountFailure } from '../api';
import { receive } from '../rules/job';
import type { Shot } from '../rules/tray';
import { useSetJob } from '../useJob';

/** Has a photo counted: at once, or as soon as there is a connection. Leaving the screen calls it off. */
export function useCounting(shot: Shot) {
  const setJob = useSetJob();
  const online = useOnline();
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['count', shot.id],
    async queryFn({ signal }) {
      const reply = await countPills(supabase(), shot, signal);
      setJob((job) => receive(job, shot, reply));
      return null;
    },
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

  let failure: CountFailure | undefined;
  if (!online) failure = 'offline';
  else if (error && !isFetching) failure = error instanceof CountError ? error.failure : 'server';
  return { failure, retry: () => void refetch() };
}

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

export const refreshKey = ['consultations'];

export type Refresh = ReturnType<typeof useRefresh>;

/** Runs `refresh` when the caller's screen comes into view, and at each interval while it stays there. */
export function useRefresh(name: string, refresh: () => Promise<unknown>, refetchInterval: number | false) {
  return useQuery({
    queryKey: [...refreshKey, name],
    queryFn: () => refresh().then(() => null),
    enabled: useIsFocused(),
    refetchInterval,
    // Without data, each new attempt would hide the last one's error while it runs.
    initialData: null,
    initialDataUpdatedAt: 0,
  });
}

import { useQuery } from '@tanstack/react-query';

/**
 * Runs `upload` while work is waiting: at once, on reconnecting, on returning to the app, and every
 * 5 s until nothing waits. Runs never overlap.
 */
export function useUploader(name: string, waiting: boolean, upload: () => Promise<unknown>) {
  useQuery({
    queryKey: ['upload', name],
    queryFn: () => upload().then(() => null),
    enabled: waiting,
    refetchInterval: 5000,
    notifyOnChangeProps: [],
  });
}

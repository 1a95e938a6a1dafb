import { useQuery } from '@tanstack/react-query';
import { useCollection, useRecord, useRecords } from '@/hooks/useCollection';
import { useMember } from '@/hooks/useMember';
import { useUploader } from '@/hooks/useUploader';
import { supabase } from '@/lib/supabase';
import { progressCollection } from './rules/progress';
import { downloadProgress, uploadProgress } from './sync';

export const useAllProgress = () => useRecords(progressCollection);

export const useProgress = (lectureId: string) => useRecord(progressCollection, lectureId);

export const useLecturesDone = () =>
  Object.values(useAllProgress()).filter(({ completed }) => completed).length;

/** Asks for other devices' progress on mounting, on being enabled, and on returning to the app. */
export function useProgressDownload(enabled = true) {
  const { id } = useMember();
  const held = useCollection(progressCollection);
  return useQuery({
    queryKey: ['lectureProgress'],
    queryFn: () => downloadProgress(supabase(), held, id).then(() => null),
    enabled,
  });
}

/** Keeps progress in step with the server, whichever screen is open. */
export function ProgressSync() {
  const held = useCollection(progressCollection);
  const waiting = Object.values(useAllProgress()).some(({ pending }) => pending);
  useUploader('lectureProgress', waiting, () => uploadProgress(supabase(), held));
  useProgressDownload();
  return null;
}

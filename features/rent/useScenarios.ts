import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCollection, useRecord, useRecords } from '@/hooks/useCollection';
import { useMember } from '@/hooks/useMember';
import { useUploader } from '@/hooks/useUploader';
import { supabase } from '@/lib/supabase';
import { isPending, scenarioCollection } from './rules/scenario';
import { downloadScenarios, uploadPending, uploadScenario } from './sync';

/** The user's scenarios as this device has them, in no order. */
export function useScenarios() {
  const records = useRecords(scenarioCollection);
  return useMemo(() => Object.values(records).filter((scenario) => !scenario.deleted_at), [records]);
}

export function useScenario(id: string | null | undefined) {
  const scenario = useRecord(scenarioCollection, id ?? '');
  return scenario?.deleted_at ? undefined : scenario;
}

/** Makes sure that the server has a scenario. It rejects when the upload fails. */
export function useUploadScenario() {
  const scenarios = useCollection(scenarioCollection);
  return (id: string) => uploadScenario(supabase(), scenarios, id);
}

export function useScenarioDownload(options?: { refetchInterval: number; enabled: boolean }) {
  const { id } = useMember();
  const scenarios = useCollection(scenarioCollection);
  return useQuery({
    queryKey: ['scenarios'],
    queryFn: () => downloadScenarios(supabase(), scenarios, id).then(() => null),
    ...options,
  });
}

/** Keeps scenarios in step with the server, whichever screen is open. */
export function ScenarioSync() {
  const scenarios = useCollection(scenarioCollection);
  const waiting = Object.values(useRecords(scenarioCollection)).some(isPending);
  useUploader('scenarios', waiting, () => uploadPending(supabase(), scenarios));
  useScenarioDownload();
  return null;
}

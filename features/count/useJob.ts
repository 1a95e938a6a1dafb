import { createStore, useStore } from 'zustand';
import { perMember } from '@/hooks/useMember';
import { changeShown, noJob, type Job } from './rules/job';
import type { Tray } from './rules/tray';

const useJobStore = perMember(() => createStore(() => noJob));

export const useJob = <Part>(select: (job: Job) => Part) => useStore(useJobStore(), select);

export const useSetJob = () => useJobStore().setState;

/** Changes the tray on screen, as it is at that moment: two quick taps both count. */
export function useChangeTray() {
  const setJob = useSetJob();
  return (change: (tray: Tray) => Tray) => setJob((job) => changeShown(job, change));
}

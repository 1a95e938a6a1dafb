import { createStore, useStore, type StoreApi } from 'zustand';
import { useMember } from '@/hooks/useMember';
import type { Member } from '@/store/session';
import { changeShown, noJob, type Job } from './rules/job';
import type { Tray } from './rules/tray';

// A count lives in memory for as long as its member's session, so the next account never sees it.
const stores = new WeakMap<Member, StoreApi<Job>>();

function storeOf(member: Member) {
  const store = stores.get(member) ?? createStore(() => noJob);
  stores.set(member, store);
  return store;
}

export const useJob = <Part>(select: (job: Job) => Part) => useStore(storeOf(useMember()), select);

export const useSetJob = () => storeOf(useMember()).setState;

/** Changes the tray on screen, as it is at that moment: two quick taps both count. */
export function useChangeTray() {
  const setJob = useSetJob();
  return (change: (tray: Tray) => Tray) => setJob((job) => changeShown(job, change));
}

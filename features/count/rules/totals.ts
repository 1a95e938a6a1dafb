import type { CountMode, PillKind } from '@/supabase/functions/count-pills/contract';

/** Above this many in one photo, pills hide one another. */
export const crowdedAbove = 500;

export function totalsOf(kinds: readonly PillKind[]) {
  const counts = { whole: 0, half: 0, capsule: 0 };
  for (const kind of kinds) counts[kind] += 1;
  return { ...counts, tablet_units: counts.whole + counts.half / 2 };
}

export type Totals = ReturnType<typeof totalsOf>;
export type Amount = { count: number; unit: 'tablets' | 'capsules' };

/** Tablets and capsules are never added together. The larger amount leads, and is held to the target. */
export function amountsOf(totals: Totals, mode: CountMode): { main: Amount; rest?: Amount } {
  const tablets: Amount = { count: totals.tablet_units, unit: 'tablets' };
  const capsules: Amount = { count: totals.capsule, unit: 'capsules' };
  const capsulesLead = capsules.count === tablets.count ? mode === 'capsule' : capsules.count > tablets.count;
  const [main, rest] = capsulesLead ? [capsules, tablets] : [tablets, capsules];
  return rest.count > 0 ? { main, rest } : { main };
}

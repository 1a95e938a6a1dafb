import { PILL_KINDS, type CountMode, type Detection, type PillKind } from '../contract.ts';
import { isHalf, type Candidate } from './candidates.ts';

/** An oblong tablet and a capsule can look alike, so contradicting the pharmacist on those takes more certainty. */
const SURE: Record<PillKind, number> = { whole: 0.95, half: 0.8, capsule: 0.95 };

export function kindOf(pill: Candidate, mode: CountMode): Pick<Detection, 'kind' | 'seen_as'> {
  const kind = mode === 'capsule' ? 'capsule' : mode === 'half' && isHalf(pill) ? 'half' : 'whole';
  const seen = PILL_KINDS.find((other) => other !== kind && pill.kinds[other] >= SURE[other]);
  return seen ? { kind, seen_as: seen } : { kind };
}

export const mayBeHalfOrWhole = ({ kinds }: Candidate) =>
  kinds.half > 1 - SURE.half && kinds.half < SURE.half;

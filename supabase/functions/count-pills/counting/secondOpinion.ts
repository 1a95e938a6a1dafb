import { span } from '../model/view.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { candidatesIn, isCounted, type Candidate } from './candidates.ts';
import { consensus } from './consensus.ts';

/**
 * Each look differs from the first in zoom and mirroring, so that their mistakes differ too. The far one takes in
 * more of a tray's walls and pattern, and the close one shows the gap between two halves.
 */
const LOOKS = [
  { closer: 0.88, mirrorX: false, mirrorY: true },
  { closer: 1.3, mirrorX: true, mirrorY: false },
];
/** The surroundings that a look includes, and how much of them it is believed about, in the network's pixels. */
const CONTEXT = 128;
const BELIEVED = 40;

/** Two halves face to face can pass for a sure whole, so where there are halves every pill is unsettled. */
function unsettledAmong(candidates: Candidate[]): Candidate[] {
  const hasHalves = candidates.some((each) => isCounted(each) && each.kinds.half > 0.5);
  return candidates.filter(
    ({ score, kinds }) => score > 0.2 && (hasHalves || score < 0.8 || kinds.half > 0.1),
  );
}

/** The stretch of one axis that holds all `places` with a margin. */
const around = (places: number[], margin: number, length: number) => ({
  low: Math.max(0, Math.floor(Math.min(...places) - margin)),
  high: Math.min(length, Math.ceil(Math.max(...places) + margin)),
});

/** Looks again at the part of the photo that holds unsettled candidates, as far as `sparePixels` allows. */
export function withSecondOpinion(
  photo: Photo,
  candidates: Candidate[],
  zoom: number,
  sparePixels: number,
): Candidate[] {
  const unsettled = unsettledAmong(candidates);
  if (unsettled.length === 0) return candidates;
  const part = (margin: number) => ({
    across: around(
      unsettled.map(({ x }) => x),
      margin / zoom,
      photo.width,
    ),
    down: around(
      unsettled.map(({ y }) => y),
      margin / zoom,
      photo.height,
    ),
  });
  const shown = part(CONTEXT);
  const looks: Candidate[][] = [];
  for (const { closer, mirrorX, mirrorY } of LOOKS) {
    const spanOf = ({ low, high }: ReturnType<typeof around>, mirrored: boolean) =>
      mirrored ? span(high, low, zoom * closer) : span(low, high, zoom * closer);
    const [x, y] = [spanOf(shown.across, mirrorX), spanOf(shown.down, mirrorY)];
    if (x.pixels * y.pixels > sparePixels) continue;
    sparePixels -= x.pixels * y.pixels;
    looks.push(candidatesIn(photo, { x, y }));
  }
  const { across, down } = part(BELIEVED);
  return consensus(
    candidates,
    looks,
    ({ x, y }) => x >= across.low && x <= across.high && y >= down.low && y <= down.high,
  );
}

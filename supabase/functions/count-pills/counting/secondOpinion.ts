import { closestCallFirst, isCounted, isHalf, isSure, type Candidate } from './candidates.ts';
import { BEST_PILL_PIXELS, MAX_LOOK_PIXELS, MAX_ZOOM, type Look, type Viewer } from './looks.ts';
import { patchesAround } from './patches.ts';
import { median } from './quantile.ts';

interface Angle {
  closer: number;
  mirrorX?: boolean;
  mirrorY?: boolean;
}

/**
 * Each look differs from the first in zoom and mirroring, so that their mistakes differ too. The far one takes in
 * more of a tray's walls and pattern, and the close one shows the gap between two halves.
 */
const USUAL: Angle[] = [
  { closer: 0.88, mirrorY: true },
  { closer: 1.3, mirrorX: true },
];
/** With few pills to go by, the zoom may have been set by a coin or a bottle cap, which shows from close by. */
const CLOSE_UP: Angle = { closer: 2, mirrorX: true };
export const FEW = 10;
/** A pill of fewer pixels than this, as among larger ones, is looked at with a zoom of its own. */
const SMALL_PILL_PIXELS = 18;
/** How far a look reaches around a candidate, in the network's pixels. */
const CONTEXT = 128;

/** Looks again at the parts of the photo that hold unsettled candidates, as far as the viewer can afford. */
export function secondOpinion(viewer: Viewer, candidates: Candidate[], zoom: number): Look[] {
  const looks: Look[] = [];
  function lookAround(places: Candidate[], from: number, angles: Angle[]): void {
    for (const patch of patchesAround(places, CONTEXT / from, viewer.photo)) {
      for (const { closer, ...mirroring } of angles) {
        if (viewer.pixelsAt(from * closer, patch) <= Math.min(MAX_LOOK_PIXELS, viewer.sparePixels))
          looks.push(viewer.look(from * closer, patch, mirroring));
      }
    }
  }

  const areFew = candidates.filter(isSure).length < FEW;
  // Two halves face to face can pass for a sure whole, so where there are halves every pill is unsettled.
  const hasHalves = candidates.some((each) => isCounted(each) && isHalf(each));
  const unsettled = candidates
    .filter(({ score, kinds }) => score > 0.2 && (areFew || hasHalves || score < 0.8 || kinds.half > 0.1))
    .sort(closestCallFirst);
  const small = unsettled.filter((each) => isCounted(each) && each.size * zoom < SMALL_PILL_PIXELS);
  const theirZoom = Math.min(MAX_ZOOM, BEST_PILL_PIXELS / median(small.map(({ size }) => size)));
  lookAround(small, theirZoom, [{ closer: 1, mirrorY: true }]);
  lookAround(unsettled, zoom, areFew ? [...USUAL, CLOSE_UP] : USUAL);
  return looks;
}

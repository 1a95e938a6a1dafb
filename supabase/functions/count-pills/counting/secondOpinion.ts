import { span, type Span } from '../model/view.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { candidatesIn, sizesApart, type Candidate } from './candidates.ts';

/** Each look differs from the first in zoom and mirroring, so that their mistakes differ too. */
const LOOKS = [
  { closer: 1.18, mirrorX: true, mirrorY: false },
  { closer: 0.88, mirrorX: false, mirrorY: true },
];
/** The surroundings that a look includes, in the network's pixels. */
const CONTEXT = 112;
/** Pill sizes by which two looks may disagree on where a pill is. */
const DRIFT = 0.4;

const isUnsettled = ({ score, kinds }: Candidate) =>
  score > 0.2 && (score < 0.8 || Math.abs(kinds.half - 0.5) < 0.4);

function spanAround(places: number[], margin: number, length: number, zoom: number, mirrored: boolean): Span {
  const low = Math.max(0, Math.floor(Math.min(...places) - margin));
  const high = Math.min(length, Math.ceil(Math.max(...places) + margin));
  return mirrored ? span(high, low, zoom) : span(low, high, zoom);
}

function nearest(among: Candidate[], to: Candidate): Candidate | undefined {
  return among
    .filter((each) => sizesApart(each, to) < DRIFT)
    .sort((a, b) => sizesApart(a, to) - sizesApart(b, to))[0];
}

/** A look that did not see the pill at all counts as a score of 0. */
function consensus(first: Candidate, all: Candidate[], looks: Candidate[][]): Candidate {
  const later = looks
    .flatMap((look) => nearest(look, first) ?? [])
    .filter((twin) => nearest(all, twin) === first);
  const weighted = (of: (each: Candidate) => number) =>
    [first, ...later].reduce((sum, each) => sum + each.score * of(each), 0);
  const total = weighted(() => 1);
  return {
    ...first,
    score: total / (1 + looks.length),
    kinds: {
      whole: weighted(({ kinds }) => kinds.whole) / total,
      half: weighted(({ kinds }) => kinds.half) / total,
      capsule: weighted(({ kinds }) => kinds.capsule) / total,
    },
  };
}

/** Looks again at the part of the photo that holds unsettled candidates, as far as `sparePixels` allows. */
export function withSecondOpinion(
  photo: Photo,
  candidates: Candidate[],
  zoom: number,
  sparePixels: number,
): Candidate[] {
  const unsettled = candidates.filter(isUnsettled);
  if (unsettled.length === 0) return candidates;
  const margin = CONTEXT / zoom;
  const looks: Candidate[][] = [];
  for (const { closer, mirrorX, mirrorY } of LOOKS) {
    const x = spanAround(
      unsettled.map((each) => each.x),
      margin,
      photo.width,
      zoom * closer,
      mirrorX,
    );
    const y = spanAround(
      unsettled.map((each) => each.y),
      margin,
      photo.height,
      zoom * closer,
      mirrorY,
    );
    if (x.pixels * y.pixels > sparePixels) continue;
    sparePixels -= x.pixels * y.pixels;
    looks.push(candidatesIn(photo, { x, y }));
  }
  return candidates.map((candidate) =>
    isUnsettled(candidate) ? consensus(candidate, candidates, looks) : candidate,
  );
}

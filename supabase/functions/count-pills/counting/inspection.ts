import { COUNT_LIMITS } from '../contract.ts';
import { weights } from '../model/inspector.generated.ts';
import { Network } from '../model/network.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { candidatesIn, isCounted, isCutOff, isSure, type Candidate } from './candidates.ts';
import { consensus } from './consensus.ts';
import type { Look, Viewer } from './looks.ts';
import { median } from './quantile.ts';
import { ratioOf } from './ratio.ts';
import { FEW } from './secondOpinion.ts';
import { withVerdicts } from './verdicts.ts';

/** A second network, trained on close-ups of the candidates that the finder misjudges. */
const inspector = new Network(weights);

/** The side of a close-up. training/fit/spots.py has the same, and the same pill size as the first angle. */
const WINDOW = 128;
const ANGLES = [
  { pillPixels: 50, mirrored: false },
  { pillPixels: 44, mirrored: true },
];
/** How many close-ups there are even when the finder has spent the viewer's pixels. */
const RESERVED = 20;
/** How far from a close-up's middle, in pill sizes, its scores count, and how far a pill may then be placed. */
const MIDDLE = 0.55;
const RIM = 0.85;

const FAINT = 0.05;
/** From close by, a crumb looks like a half. It is a weak candidate of fewer pixels than this in the finder's look. */
const CRUMB_PIXELS = 11;
const CRUMB_SCORE = 0.4;
/** A sure pill is still inspected if it may be of another kind, may hide another, or is of an odd size. */
const OTHER_KIND = 0.02;
const HEAPED = 0.2;
const ODD_SIZE = 1.4;
/** What stays this near to an even chance after one close-up gets another. */
const STILL_OPEN = 0.35;

/** How far a candidate is from counting otherwise, from 0 to 0.5. */
const marginOf = (candidate: Candidate) =>
  Math.min(
    Math.abs(candidate.score - COUNT_LIMITS.minScore),
    isCounted(candidate) ? Math.abs(candidate.kinds.half - 0.5) : 1,
  );

function closeUp(
  photo: Photo,
  { x, y, size }: Candidate,
  { pillPixels, mirrored }: (typeof ANGLES)[0],
): Look {
  const side = Math.ceil((size * WINDOW) / pillPixels);
  const [left, top] = [x, y].map((middle) => Math.round(middle - side / 2));
  const [from, to] = mirrored ? [left + side, left] : [left, left + side];
  const view = { x: { from, to, pixels: WINDOW }, y: { from: top, to: top + side, pixels: WINDOW } };
  const within = (sizes: number) => (other: Candidate) => Math.hypot(other.x - x, other.y - y) < sizes * size;
  return {
    zoom: WINDOW / side,
    found: candidatesIn(inspector, photo, view).filter(within(RIM)),
    sees: within(MIDDLE),
  };
}

function worthInspecting(photo: Photo, candidates: Candidate[], zoom: number): Candidate[] {
  const sure = candidates.filter(isSure);
  const usualSize = median(sure.map(({ size }) => size));
  return candidates.filter((candidate) => {
    const { score, size, heaped, kinds } = candidate;
    // Beyond the photo's edge a close-up is smeared, which makes a pill that is cut off look like a pen.
    if (score < (size * zoom < CRUMB_PIXELS ? CRUMB_SCORE : FAINT) || isCutOff(candidate, photo))
      return false;
    return (
      sure.length < FEW ||
      !isSure(candidate) ||
      Math.min(kinds.half, 1 - kinds.half) > OTHER_KIND ||
      heaped > HEAPED ||
      ratioOf(size, usualSize) > ODD_SIZE
    );
  });
}

/** Judges the unsettled candidates again, each from a close-up at a zoom of its own, the closest calls first. */
export function inspected(
  { photo, sparePixels }: Viewer,
  candidates: Candidate[],
  zoom: number,
): Candidate[] {
  const affordable = RESERVED + Math.max(0, Math.floor(sparePixels / WINDOW ** 2));
  const shown = new Set(
    worthInspecting(photo, candidates, zoom)
      .sort((a, b) => marginOf(a) - marginOf(b))
      .slice(0, affordable),
  );
  const looks = [...shown].map((each) => closeUp(photo, each, ANGLES[0]));
  const judged = withVerdicts(candidates, shown, consensus(looks));
  const open = judged
    .filter((each, index) => shown.has(candidates[index]) && marginOf(each) < STILL_OPEN)
    .slice(0, affordable - shown.size);
  looks.push(...open.map((each) => closeUp(photo, each, ANGLES[1])));
  return open.length > 0 ? withVerdicts(candidates, shown, consensus(looks)) : judged;
}

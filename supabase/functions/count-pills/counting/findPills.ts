import { span } from '../model/view.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { candidatesIn, type Candidate } from './candidates.ts';
import { weighedByLikeness } from './likeness.ts';
import { withSecondOpinion } from './secondOpinion.ts';

/** The pill size that the network knows best. */
const BEST_PILL_PIXELS = 28;
/** How far from that size pills may turn out to be before they are counted again. */
const TOLERANCE = 1.25;
/** Long sides of the first looks, which measure the pills. The close one is taken only if the others find none. */
const SURVEY = { far: 256, usual: 512, close: 1024 };
/** These bound the memory of one look, and the time of all of them. */
const MAX_LOOK_PIXELS = 1_450_000;
const MAX_TOTAL_PIXELS = 2_100_000;
const MAX_ZOOM = 2;
/** A shorter long side would squash the photo to fit the network's smallest input. */
const FARTHEST = 176;

/** Smaller than this, the grain of a desk can pass for pills. */
const CLEAR_PILL_PIXELS = 20;

/** High powers, so that one sure and clear pill outweighs many faint or tiny marks. */
const weightOf = ({ score, size }: Candidate, zoom: number) =>
  score ** 10 * Math.min(1, (size * zoom) / CLEAR_PILL_PIXELS, size / CLEAR_PILL_PIXELS) ** 4;
const CONVINCING = 0.7 ** 10;

interface Look {
  zoom: number;
  found: Candidate[];
  evidence: number;
}

const better = (a: Look, b: Look) => (b.evidence > a.evidence ? b : a);

function typicalSize({ zoom, found, evidence }: Look): number | undefined {
  let left = evidence / 2;
  return [...found].sort((a, b) => a.size - b.size).find((each) => (left -= weightOf(each, zoom)) <= 0)?.size;
}

/** Measures the pills, then counts them at the zoom that suits the network. */
export function findPills(photo: Photo): Candidate[] {
  const { width, height } = photo;
  const closest = Math.min(MAX_ZOOM, Math.sqrt(MAX_LOOK_PIXELS / (width * height)));
  const pixelsAt = (zoom: number) => width * height * zoom ** 2;
  let spare = MAX_TOTAL_PIXELS;
  function lookAt(zoom: number): Look {
    spare -= pixelsAt(zoom);
    const found = candidatesIn(photo, { x: span(0, width, zoom), y: span(0, height, zoom) });
    return { zoom, found, evidence: found.reduce((sum, each) => sum + weightOf(each, zoom), 0) };
  }
  const zoomFor = (longSide: number) => Math.min(1, longSide / Math.max(width, height));

  let look = better(lookAt(zoomFor(SURVEY.usual)), lookAt(zoomFor(SURVEY.far)));
  if (look.evidence < CONVINCING) {
    const close = lookAt(zoomFor(SURVEY.close));
    if (close.evidence >= CONVINCING) look = close;
  }
  for (let tries = 0; tries < 2; tries++) {
    const size = typicalSize(look);
    if (size === undefined) break;
    const zoom = Math.min(closest, Math.max(zoomFor(FARTHEST), BEST_PILL_PIXELS / size));
    if (Math.max(zoom / look.zoom, look.zoom / zoom) < TOLERANCE || pixelsAt(zoom) > spare) break;
    look = tries === 0 ? lookAt(zoom) : better(look, lookAt(zoom));
  }
  return weighedByLikeness(
    photo,
    withSecondOpinion(photo, look.found, look.zoom, Math.min(MAX_LOOK_PIXELS, spare)),
  );
}

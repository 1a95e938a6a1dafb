import { span } from '../model/view.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { candidatesIn, type Candidate } from './candidates.ts';

/** The pill size that the network knows best. */
const BEST_PILL_PIXELS = 28;
/** How far from that size pills may turn out to be before they are counted again. */
const TOLERANCE = 1.25;
/** The long side of the first look, which measures the pills. */
const SURVEY_SIDE = 512;
/** The long side of the last resort, for a pill that fills the photo. */
const FAR_SIDE = 160;
/** These bound the memory of one look, and the time of all of them. */
const MAX_LOOK_PIXELS = 1_450_000;
const MAX_TOTAL_PIXELS = 2_500_000;
const MAX_ZOOM = 2;

/** A high power, so that a few sure pills outweigh many faint marks. */
const weightOf = ({ score }: Candidate) => score ** 4;
const evidenceIn = (candidates: Candidate[]) => candidates.reduce((sum, each) => sum + weightOf(each), 0);
const CONVINCING = 0.25;

function typicalSize(candidates: Candidate[]): number | undefined {
  let left = evidenceIn(candidates) / 2;
  return [...candidates].sort((a, b) => a.size - b.size).find((each) => (left -= weightOf(each)) <= 0)?.size;
}

/** Measures the pills, then counts them at the zoom that suits the network. */
export function findPills(photo: Photo): Candidate[] {
  const { width, height } = photo;
  const longSide = Math.max(width, height);
  const closest = Math.min(MAX_ZOOM, Math.sqrt(MAX_LOOK_PIXELS / (width * height)));
  const pixelsAt = (zoom: number) => width * height * zoom ** 2;
  let spent = 0;
  function lookAt(zoom: number) {
    spent += pixelsAt(zoom);
    return { zoom, found: candidatesIn(photo, { x: span(0, width, zoom), y: span(0, height, zoom) }) };
  }

  let look = lookAt(Math.min(closest, SURVEY_SIDE / longSide));
  for (const side of [2 * SURVEY_SIDE, FAR_SIDE]) {
    if (evidenceIn(look.found) >= CONVINCING) break;
    const other = lookAt(Math.min(closest, side / longSide));
    if (evidenceIn(other.found) >= CONVINCING) look = other;
  }
  for (let tries = 0; tries < 3; tries++) {
    const size = typicalSize(look.found);
    if (size === undefined) break;
    const zoom = Math.min(closest, Math.max(FAR_SIDE / longSide, BEST_PILL_PIXELS / size));
    if (Math.max(zoom / look.zoom, look.zoom / zoom) < TOLERANCE || spent + pixelsAt(zoom) > MAX_TOTAL_PIXELS)
      break;
    look = lookAt(zoom);
  }
  return look.found;
}

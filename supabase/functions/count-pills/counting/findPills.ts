import { span, type View } from '../model/view.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { candidatesIn, isCounted, type Candidate } from './candidates.ts';
import { median } from './quantile.ts';

/** The pill size that the network knows best. */
const BEST_PILL_PIXELS = 28;
/** Long sides of the first looks, which only measure the pills. The second is for a pill that fills the photo. */
const SURVEY_SIDES = [512, 192];
/** Bounds the time and the memory of the counting pass. */
const MAX_PASS_PIXELS = 1_450_000;
const MAX_ZOOM = 2;

const wholeView = ({ width, height }: Photo, zoom: number): View => ({
  x: span(0, width, zoom),
  y: span(0, height, zoom),
});

function zoomToCountAt(photo: Photo): number {
  const closest = Math.min(MAX_ZOOM, Math.sqrt(MAX_PASS_PIXELS / (photo.width * photo.height)));
  for (const side of SURVEY_SIDES) {
    const pills = candidatesIn(photo, wholeView(photo, side / Math.max(photo.width, photo.height))).filter(
      isCounted,
    );
    if (pills.length > 0) return Math.min(closest, BEST_PILL_PIXELS / median(pills.map(({ size }) => size)));
  }
  return closest;
}

export function findPills(photo: Photo): Candidate[] {
  return candidatesIn(photo, wholeView(photo, zoomToCountAt(photo)));
}

import type { Candidate } from './candidates.ts';
import { BEST_PILL_PIXELS, MAX_LOOK_PIXELS, MAX_ZOOM, type Look, type Viewer } from './looks.ts';
import { ratioOf } from './ratio.ts';

/** Two zooms within this ratio are not worth a look each. */
const TOLERANCE = 1.25;
/** Long sides of the looks that measure the pills. The close one is taken only if the others find none. */
const LONG_SIDES = { far: 256, usual: 512, close: 1024 };
/** A shorter long side would squash the photo to fit the network's smallest input. */
const FARTHEST = 176;
/** From farther than this share of the best zoom, pills run together and clutter looks like them. */
const TOO_FAR = 0.6;

/** Smaller than this, the grain of a desk can pass for pills. */
const CLEAR_PILL_PIXELS = 20;

/** High powers, so that one sure and clear pill outweighs many faint or tiny marks. */
const weightOf = ({ score, size }: Candidate, zoom: number) =>
  score ** 10 * Math.min(1, (size * zoom) / CLEAR_PILL_PIXELS, size / CLEAR_PILL_PIXELS) ** 4;

const evidenceIn = ({ zoom, found }: Look) => found.reduce((sum, each) => sum + weightOf(each, zoom), 0);
const isConvincing = (look: Look) => evidenceIn(look) >= 0.7 ** 10;
const better = (a: Look, b: Look) => (evidenceIn(b) > evidenceIn(a) ? b : a);

/** The median by weight, of a look that found something. */
function typicalSize(look: Look): number {
  const bySize = [...look.found].sort((a, b) => a.size - b.size);
  let left = evidenceIn(look) / 2;
  return bySize[bySize.findIndex((each) => (left -= weightOf(each, look.zoom)) <= 0)].size;
}

/** Looks at the whole photo until one look has the zoom that suits its pills. That look comes first. */
export function survey(viewer: Viewer): Look[] {
  const looks: Look[] = [];
  function lookAt(zoom: number): Look {
    const earlier = looks.find((look) => ratioOf(zoom, look.zoom) < TOLERANCE);
    return earlier ?? looks[looks.push(viewer.look(zoom)) - 1];
  }
  const zoomFor = (longSide: number) =>
    Math.min(1, longSide / Math.max(viewer.photo.width, viewer.photo.height));
  const closest = Math.min(MAX_ZOOM, Math.sqrt(MAX_LOOK_PIXELS / viewer.pixelsAt(1)));
  const zoomToSuit = (look: Look) =>
    Math.min(closest, Math.max(zoomFor(FARTHEST), BEST_PILL_PIXELS / typicalSize(look)));

  const far = lookAt(zoomFor(LONG_SIDES.far));
  // Going straight to the zoom that the far look suggests saves a look, but must leave room for it to be wrong.
  const suggested = isConvincing(far) ? zoomToSuit(far) : 0;
  const straight = viewer.pixelsAt(suggested) + MAX_LOOK_PIXELS <= viewer.sparePixels ? suggested : 0;
  let best = better(lookAt(Math.max(straight, zoomFor(LONG_SIDES.usual))), far);
  if (!isConvincing(best)) {
    const close = lookAt(zoomFor(LONG_SIDES.close));
    if (isConvincing(close)) best = close;
  }
  for (let tries = 0; tries < 2 && best.found.length > 0; tries++) {
    const zoom = zoomToSuit(best);
    if (viewer.pixelsAt(zoom) > viewer.sparePixels) break;
    best = tries === 0 ? lookAt(zoom) : better(best, lookAt(zoom));
  }
  return [best, ...looks.filter((look) => look !== best && look.zoom > TOO_FAR * best.zoom)];
}

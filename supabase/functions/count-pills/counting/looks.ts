import { weights } from '../model/finder.generated.ts';
import { Network } from '../model/network.ts';
import { span } from '../model/view.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { candidatesIn, type Candidate } from './candidates.ts';
import { areaOf, isWellInside, type Patch } from './patches.ts';

/** What the network found in the photo, or in a part of it, at one zoom. */
export interface Look {
  zoom: number;
  found: Candidate[];
  /** Whether it had a good view of the place where a candidate lies. */
  sees(candidate: Candidate): boolean;
}

const finder = new Network(weights);

/** The pill size that the network knows best. */
export const BEST_PILL_PIXELS = 28;
export const MAX_ZOOM = 2;
/** These bound the memory of one look, and the time of all of them. */
export const MAX_LOOK_PIXELS = 1_450_000;
const MAX_TOTAL_PIXELS = 2_100_000;
/** The network needs this many pixels of surroundings to judge a pill. */
const SURROUNDINGS = 88;

/** Takes looks at one photo, and keeps account of what they cost. */
export class Viewer {
  sparePixels = MAX_TOTAL_PIXELS;
  private readonly whole: Patch;

  constructor(readonly photo: Photo) {
    this.whole = { left: 0, top: 0, right: photo.width, bottom: photo.height };
  }

  pixelsAt(zoom: number, patch = this.whole): number {
    return areaOf(patch) * zoom ** 2;
  }

  look(zoom: number, patch = this.whole, { mirrorX = false, mirrorY = false } = {}): Look {
    const spanOf = (low: number, high: number, mirrored: boolean) =>
      mirrored ? span(high, low, zoom) : span(low, high, zoom);
    const [x, y] = [spanOf(patch.left, patch.right, mirrorX), spanOf(patch.top, patch.bottom, mirrorY)];
    this.sparePixels -= x.pixels * y.pixels;
    return {
      zoom,
      found: candidatesIn(finder, this.photo, { x, y }),
      sees: (candidate) => isWellInside(candidate, patch, SURROUNDINGS / zoom, this.photo),
    };
  }
}

import { COUNT_LIMITS, PILL_KINDS, type Box, type PillKind } from '../contract.ts';
import type { Cells, Network } from '../model/network.ts';
import { pitchOf, type View } from '../model/view.ts';
import type { Output, Weights } from '../model/weights.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { HeatMap, type Point } from './heatMap.ts';
import { chanceOf } from './odds.ts';

/** Something that may be a pill. Lengths are in pixels of the photo. */
export interface Candidate extends Box {
  score: number;
  /** √(length × width) of the pill before any cut, whichever way it lies. */
  size: number;
  /** The chance of each kind. */
  kinds: Record<PillKind, number>;
  /** The chance that it lies on or under another pill. */
  heaped: number;
}

interface Peak {
  point: Point;
  candidate: Candidate;
}

const WEAKEST = 0.1;
/** Centres closer than this share of a pill's size are one pill. Two thin tablets on edge are just further apart. */
const SAME_PILL = 0.2;
/** Between two pills the score falls by at least this share. */
const CLEAR_DIP = 0.5;
/** A rounded shape whose box takes more of the photo than this is the tray itself. */
const LARGEST_PILL = 0.43;
/** The share of a pill's box that may lie outside the photo, since boxes are not exact. */
const OVERHANG = 0.1;

export const isCounted = ({ score }: Candidate) => score >= COUNT_LIMITS.minScore;

export const isSure = ({ score }: Candidate) => score >= 0.9;

export const isHalf = ({ kinds }: Candidate) => kinds.half > 0.5;

export const isCutOff = ({ x, y, w, h }: Candidate, { width, height }: Photo) =>
  Math.min(x / w, y / h, (width - x) / w, (height - y) / h) < 0.5 - OVERHANG;

export const closestCallFirst = (a: Candidate, b: Candidate) =>
  Math.abs(a.score - COUNT_LIMITS.minScore) - Math.abs(b.score - COUNT_LIMITS.minScore);

export const sizesApart = (a: Candidate, b: Candidate) =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2) / Math.max(a.size, b.size);

function candidateAt(weights: Weights, cells: Cells, heat: HeatMap, peak: Point, view: View): Candidate {
  const said = (output: Output) => cells.reader(output)(peak.column >> 1, peak.row >> 1);
  const pixels = (output: Output, pitch: number) =>
    weights.unitPixels * Math.exp(said(output)) * Math.abs(pitch);
  const [pitchX, pitchY] = [pitchOf(view.x), pitchOf(view.y)];
  const pitch = Math.sqrt(Math.abs(pitchX * pitchY));
  const [whole, half, capsule] = PILL_KINDS.map((kind) => Math.exp(said(kind)));
  const total = whole + half + capsule;
  const { column, row } = heat.middleOf(peak);
  return {
    x: view.x.from + ((column + 0.5) / 2) * weights.stride * pitchX,
    y: view.y.from + ((row + 0.5) / 2) * weights.stride * pitchY,
    w: pixels('logW', pitchX),
    h: pixels('logH', pitchY),
    score: heat.scoreAt(peak),
    size: pixels('logSize', pitch),
    kinds: { whole: whole / total, half: half / total, capsule: capsule / total },
    heaped: chanceOf(said('heaped')),
  };
}

/** From 0 for a second peak on the same pill, as a long pill may have, to 1 for a peak that stands alone. */
function distinctness(heat: HeatMap, peak: Peak, stronger: Peak): number {
  const apart = sizesApart(peak.candidate, stronger.candidate);
  if (apart < SAME_PILL) return 0;
  if (apart > 1) return 1;
  const dip = 1 - heat.valleyBetween(peak.point, stronger.point) / peak.candidate.score;
  return Math.max(0, Math.min(1, dip / CLEAR_DIP));
}

/** One candidate for each hill of a network's heat map for a view, the strongest first. */
export function candidatesIn(network: Network, photo: Photo, view: View): Candidate[] {
  const cells = network.run(photo, view);
  const heat = new HeatMap(cells);
  const peaks = heat
    .peaksAbove(WEAKEST)
    .map((point) => ({ point, candidate: candidateAt(network.weights, cells, heat, point, view) }));
  const distinct: Peak[] = [];
  for (const peak of peaks.sort((a, b) => b.candidate.score - a.candidate.score)) {
    peak.candidate.score *= distinct.reduce(
      (least, stronger) => Math.min(least, distinctness(heat, peak, stronger)),
      1,
    );
    if (peak.candidate.score >= WEAKEST) distinct.push(peak);
  }
  return distinct
    .map(({ candidate }) => candidate)
    .filter(({ w, h }) => w * h < LARGEST_PILL * photo.width * photo.height);
}

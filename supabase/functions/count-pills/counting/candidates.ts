import { COUNT_LIMITS, PILL_KINDS, type Box, type PillKind } from '../contract.ts';
import { runNetwork, type Cells } from '../model/network.ts';
import { pitchOf, type View } from '../model/view.ts';
import { weights } from '../model/weights.generated.ts';
import type { Output } from '../model/weights.ts';
import type { Photo } from '../photo/decodeJpeg.ts';

/** Something that may be a pill. Lengths are in pixels of the photo. */
export interface Candidate extends Box {
  score: number;
  /** √(length × width) of the pill before any cut, whichever way it lies. */
  size: number;
  /** The chance of each kind. */
  kinds: Record<PillKind, number>;
  /** The share of it that other pills hide. */
  covered: number;
  /** The width of the photo's blur here. */
  blur: number;
}

const WEAKEST = 0.1;
const WEAKEST_HEAT = Math.log(WEAKEST / (1 - WEAKEST));
/** Centres closer than this share of a pill's size are one pill. Two thin tablets on edge are just further apart. */
const SAME_PILL = 0.27;

export const isCounted = ({ score }: Candidate) => score >= COUNT_LIMITS.minScore;

export const isSamePill = (a: Candidate, b: Candidate) =>
  (a.x - b.x) ** 2 + (a.y - b.y) ** 2 < (SAME_PILL * Math.max(a.size, b.size)) ** 2;

function isPeak(cells: Cells, column: number, row: number): boolean {
  const heat = cells.read('heat', column, row);
  if (heat < WEAKEST_HEAT) return false;
  for (let y = Math.max(0, row - 1); y <= Math.min(cells.rows - 1, row + 1); y++) {
    for (let x = Math.max(0, column - 1); x <= Math.min(cells.columns - 1, column + 1); x++) {
      if (cells.read('heat', x, y) > heat) return false;
    }
  }
  return true;
}

function candidateAt(cells: Cells, column: number, row: number, view: View): Candidate {
  const said = (output: Output) => cells.read(output, column, row);
  const pixels = (output: Output, pitch: number) =>
    weights.unitPixels * Math.exp(said(output)) * Math.abs(pitch);
  const [pitchX, pitchY] = [pitchOf(view.x), pitchOf(view.y)];
  const pitch = Math.sqrt(Math.abs(pitchX * pitchY));
  const [whole, half, capsule] = PILL_KINDS.map((kind) => Math.exp(said(kind)));
  const total = whole + half + capsule;
  return {
    x: view.x.from + (column + 0.5 + said('dx')) * weights.stride * pitchX,
    y: view.y.from + (row + 0.5 + said('dy')) * weights.stride * pitchY,
    w: pixels('logW', pitchX),
    h: pixels('logH', pitchY),
    score: 1 / (1 + Math.exp(-said('heat'))),
    size: pixels('logSize', pitch),
    kinds: { whole: whole / total, half: half / total, capsule: capsule / total },
    covered: said('covered'),
    blur: said('blur') * pitch,
  };
}

/** Every peak of the network's heat map for one view, the strongest first. */
export function candidatesIn(photo: Photo, view: View): Candidate[] {
  const cells = runNetwork(photo, view);
  const peaks: Candidate[] = [];
  for (let row = 0; row < cells.rows; row++) {
    for (let column = 0; column < cells.columns; column++) {
      if (isPeak(cells, column, row)) peaks.push(candidateAt(cells, column, row, view));
    }
  }
  const distinct: Candidate[] = [];
  for (const peak of peaks.sort((a, b) => b.score - a.score)) {
    if (!distinct.some((stronger) => isSamePill(stronger, peak))) distinct.push(peak);
  }
  return distinct;
}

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
  /** The chance that it lies on or under another pill. */
  heaped: number;
}

interface Peak {
  column: number;
  row: number;
  candidate: Candidate;
}

const WEAKEST = 0.1;
const WEAKEST_HEAT = Math.log(WEAKEST / (1 - WEAKEST));
/** Centres closer than this share of a pill's size are one pill. Two thin tablets on edge are just further apart. */
const SAME_PILL = 0.2;
/** Between two pills the score falls by at least this share. */
const CLEAR_DIP = 0.3;
/** A rounded shape whose box takes more of the photo than this is the tray itself. */
const LARGEST_PILL = 0.43;

export const isCounted = ({ score }: Candidate) => score >= COUNT_LIMITS.minScore;

export const sizesApart = (a: Candidate, b: Candidate) =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2) / Math.max(a.size, b.size);

const chanceOf = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

const scoreAt = (cells: Cells, column: number, row: number) => chanceOf(cells.read('heat', column, row));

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
    score: scoreAt(cells, column, row),
    size: pixels('logSize', pitch),
    kinds: { whole: whole / total, half: half / total, capsule: capsule / total },
    heaped: chanceOf(said('heaped')),
  };
}

/** The lowest score on the line between two peaks. */
function valleyBetween(cells: Cells, from: Peak, to: Peak): number {
  const [across, down] = [to.column - from.column, to.row - from.row];
  const steps = Math.max(Math.abs(across), Math.abs(down));
  let lowest = 1;
  for (let step = 1; step < steps; step++) {
    const [x, y] = [from.column + (across * step) / steps, from.row + (down * step) / steps];
    // One of the two is whole, so the line passes between just two cells.
    const share = (x % 1) + (y % 1);
    const score =
      scoreAt(cells, Math.floor(x), Math.floor(y)) * (1 - share) +
      scoreAt(cells, Math.ceil(x), Math.ceil(y)) * share;
    lowest = Math.min(lowest, score);
  }
  return lowest;
}

/** From 0 for a second peak on the same pill, as a long pill may have, to 1 for a peak that stands alone. */
function distinctness(cells: Cells, peak: Peak, stronger: Peak): number {
  const apart = sizesApart(peak.candidate, stronger.candidate);
  if (apart < SAME_PILL) return 0;
  if (apart > 1) return 1;
  const dip = 1 - valleyBetween(cells, peak, stronger) / peak.candidate.score;
  return Math.max(0, Math.min(1, dip / CLEAR_DIP));
}

/** One candidate for each hill of the network's heat map for a view, the strongest first. */
export function candidatesIn(photo: Photo, view: View): Candidate[] {
  const cells = runNetwork(photo, view);
  const peaks: Peak[] = [];
  for (let row = 0; row < cells.rows; row++) {
    for (let column = 0; column < cells.columns; column++) {
      if (isPeak(cells, column, row))
        peaks.push({ column, row, candidate: candidateAt(cells, column, row, view) });
    }
  }
  const distinct: Peak[] = [];
  for (const peak of peaks.sort((a, b) => b.candidate.score - a.candidate.score)) {
    peak.candidate.score *= distinct.reduce(
      (least, stronger) => Math.min(least, distinctness(cells, peak, stronger)),
      1,
    );
    if (peak.candidate.score >= WEAKEST) distinct.push(peak);
  }
  return distinct
    .map(({ candidate }) => candidate)
    .filter(({ w, h }) => w * h < LARGEST_PILL * photo.width * photo.height);
}

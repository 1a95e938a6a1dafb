import { colourAt, colourDistance } from '../photo/colour.ts';
import type { Photo } from '../photo/decodeJpeg.ts';
import { isCounted, isSure, sizesApart, type Candidate } from './candidates.ts';
import { median, quantile } from './quantile.ts';

const FEWEST_EXAMPLES = 3;
const MOST_EXAMPLES = 60;
/** Light changes across a tray, so a candidate is compared with this many of the nearest examples. */
const NEIGHBOURS = 8;
/** The most that an odd colour divides a candidate's odds by. A stray pill that the network is sure of survives it. */
const PENALTY = 6;
/** What being like them in colour and size multiplies a counted pill's odds by. A near miss may be a second mark on one. */
const REWARD = 2;
const SIZE_SLACK = 0.15;
/** What odds are divided by where no pill is sure. Any more, and a plain tablet that lies alone is lost. */
const NONE_SURE = 2;
/** Divides them further where even the best is weak, so that marks under 0.5 on an empty tray are no doubts. */
const QUIET = 3;

/** How many times more two pills may differ in colour when they lie that many pill sizes apart. */
const drift = (apart: number) => Math.min(2, 1 + apart / 8);

const oddsOf = (score: number) => score / (1 - score);

const withOddsOver = (candidate: Candidate, divisor: number): Candidate => ({
  ...candidate,
  score: candidate.score / (candidate.score + (1 - candidate.score) * divisor),
});

/** The median of five points, so that print and highlights do not count. */
function colourOf(photo: Photo, { x, y, size }: Candidate): number[] {
  const samples = [
    [0, 0],
    [1, 0],
    [-1, 0],
    [0, 1],
    [0, -1],
  ].map(([dx, dy]) => colourAt(photo, x + (dx * size) / 6, y + (dy * size) / 6));
  return [0, 1, 2].map((channel) => median(samples.map((sample) => sample[channel])));
}

/**
 * Favours candidates that are like the sure pills over those that are not, such as reflections and screws.
 * Colour is judged by how much those pills differ from one another, so on a mixed tray none is odd.
 */
export function weighedByLikeness(photo: Photo, candidates: Candidate[]): Candidate[] {
  const coloured = candidates.map((candidate) => ({ candidate, colour: colourOf(photo, candidate) }));
  const sure = coloured.filter(({ candidate }) => isSure(candidate));
  if (sure.length === 0) {
    // Pills seldom all look doubtful, while an empty tray nearly always has some mark that does.
    const best = Math.max(...candidates.map(({ score }) => score));
    const divisor = Math.max(NONE_SURE, QUIET / oddsOf(best));
    return candidates.map((candidate) => withOddsOver(candidate, divisor));
  }
  if (sure.length < FEWEST_EXAMPLES) return candidates;
  const examples = sure.filter((_, index) => index % Math.ceil(sure.length / MOST_EXAMPLES) === 0);

  const measured = coloured.map(({ candidate, colour }) => {
    const differences = examples
      .filter((example) => example.candidate !== candidate)
      .map((example) => ({ colour: example.colour, apart: sizesApart(example.candidate, candidate) }))
      .sort((a, b) => a.apart - b.apart)
      .slice(0, NEIGHBOURS)
      .map(
        ({ colour: other, apart }) =>
          colourDistance(colour, other) / (Math.hypot(...other) + 40) / drift(apart),
      );
    return { candidate, oddness: quantile(differences, 0.3) };
  });
  const usual =
    0.04 +
    quantile(
      measured.flatMap(({ candidate, oddness }) => (isSure(candidate) ? oddness : [])),
      0.9,
    );
  const usualSize = median(sure.map(({ candidate }) => candidate.size));
  return measured.map(({ candidate, oddness }) => {
    const isAlike =
      isCounted(candidate) && oddness < usual && Math.abs(candidate.size / usualSize - 1) < SIZE_SLACK;
    const divisor = isAlike ? 1 / REWARD : PENALTY ** Math.max(0, Math.min(1, oddness / usual - 1.5));
    return withOddsOver(candidate, divisor);
  });
}

import type { Photo } from '../photo/decodeJpeg.ts';
import { colourOf, contrastOf, differenceFrom } from './appearance.ts';
import { isCounted, isSure, sizesApart, type Candidate } from './candidates.ts';
import { oddsOf } from './odds.ts';
import { median, quantile } from './quantile.ts';

const FEWEST_EXAMPLES = 3;
const MOST_EXAMPLES = 60;
/** Light changes across a tray, so a candidate is compared with this many of the nearest examples. */
const NEIGHBOURS = 8;
/** The most that an odd colour divides a candidate's odds by. A stray pill that the network is sure of survives it. */
const PENALTY = 2;
/** What being like them in colour and size multiplies a candidate's odds by. */
const REWARD = 2;
const SIZE_SLACK = 0.15;
/** A near miss within this many sizes of a counted pill may be a second mark on it, and so gains nothing. */
const CLEAR = 1.3;
/** A mark with under this share of the sure pills' contrast, such as a hair or a ring, has its odds divided. */
const FAINT_SHARE = 0.4;
const FAINT_PENALTY = 3;
/** What odds are divided by where no pill is sure. Any more, and a plain tablet that lies alone is lost. */
const NONE_SURE = 2;
/** Divides them further where even the best is weak, so that marks under 0.5 on an empty tray are no doubts. */
const QUIET = 3;

/** How many times more two pills may differ in colour when they lie that many pill sizes apart. */
const drift = (apart: number) => Math.min(2, 1 + apart / 8);

const withOddsOver = (candidate: Candidate, divisor: number): Candidate => ({
  ...candidate,
  score: candidate.score / (candidate.score + (1 - candidate.score) * divisor),
});

/**
 * Favours candidates that are like the sure pills over those that are not, such as reflections, screws and hairs.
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
      .map(({ colour: other, apart }) => differenceFrom(other, colour) / drift(apart));
    return { candidate, oddness: quantile(differences, 0.3) };
  });
  const usual =
    0.04 +
    quantile(
      measured.flatMap(({ candidate, oddness }) => (isSure(candidate) ? oddness : [])),
      0.9,
    );
  const usualSize = median(sure.map(({ candidate }) => candidate.size));
  const counted = candidates.filter(isCounted);
  let usualContrast: number | undefined;
  function isFaint(candidate: Candidate): boolean {
    // Measured only when asked for, since on most trays every pill is sure.
    usualContrast ??= quantile(
      examples.map((example) => contrastOf(photo, example.candidate)),
      0.25,
    );
    return contrastOf(photo, candidate) < FAINT_SHARE * usualContrast;
  }
  return measured.map(({ candidate, oddness }) => {
    if (!isSure(candidate) && isFaint(candidate)) return withOddsOver(candidate, FAINT_PENALTY);
    const isAlike =
      oddness < usual &&
      Math.abs(candidate.size / usualSize - 1) < SIZE_SLACK &&
      (isCounted(candidate) || counted.every((pill) => sizesApart(pill, candidate) > CLEAR));
    const divisor = isAlike ? 1 / REWARD : PENALTY ** Math.max(0, Math.min(1, oddness / usual - 1.5));
    return withOddsOver(candidate, divisor);
  });
}

import type { Body, Piece } from './body';
import {
  beside,
  bodyAt,
  footprintOf,
  overlap,
  reachOf,
  TURN,
  TURNS,
  type Footprint,
  type Spot,
} from './footprint';
import { compose, length, rotation, times } from './maths';
import type { Random } from './random';

/** Where pills may lie. */
export interface Area {
  contains: (x: number, y: number) => boolean;
  /** A point that is likely, though not sure, to be inside. */
  anyPoint: () => { x: number; y: number };
}

export interface Pouring {
  /** The share of pills that come to rest against another. */
  touching: number;
  /** How many resting places a pill tries before it takes the one nearest a heap: more packs tighter. */
  settling: number;
  /** The share of touching pills that line up with their neighbour, which makes rows. */
  aligned: number;
  /** The share of pills that lie partly on others. */
  riding: number;
  /** Whether those pile up on one another too, as when a bottle is tipped out in one place. */
  piled?: boolean;
  heaps: number;
  /** The share of halves that lie face to face with the one before, if not the usual few. */
  paired?: number;
}

const TRIES = 600;
/** Footprints a hair smaller than the pills let touching pills pass the overlap test. */
const SNUG = 0.985;
/** A rider may cover others as far as this leaves a good part of them in view. */
const RIDING = 0.47;
const PILED = 0.33;

/** Pours pieces into an area, around obstacles. Pieces that find no room are left out. */
export function pour(
  random: Random,
  pieces: Piece[],
  area: Area,
  pouring: Pouring,
  obstacles: Spot[],
): Body[] {
  const heaps = times(pouring.heaps, area.anyPoint);
  const lying: Spot[] = [];
  const riders: Spot[] = [];
  /** Pills that may still have room beside them. */
  const open: { spot: Spot; refusals: number }[] = [];
  const anyTurn = () => random.int(0, TURNS - 1);
  const clearOf = (others: Spot[], spot: Spot, share: number) =>
    !others.some((other) => overlap(other, spot, share));
  const toHeap = ({ x, y }: Spot) =>
    heaps.reduce((least, heap) => Math.min(least, length(heap.x - x, heap.y - y)), Infinity);

  function fits(spot: Spot, share = SNUG): boolean {
    if (!clearOf(lying, spot, share) || !clearOf(obstacles, spot, SNUG)) return false;
    for (let step = 0; step < TURNS; step += TURNS / 8) {
      const reach = reachOf(spot, step);
      if (!area.contains(spot.x + reach * Math.cos(step * TURN), spot.y + reach * Math.sin(step * TURN)))
        return false;
    }
    return true;
  }

  function nextTo(host: Spot, footprint: Footprint): Spot {
    const gap = random.chance(0.8) ? 0.99 : random.range(1, 1.15);
    if (!random.chance(pouring.aligned)) return beside(host, footprint, anyTurn(), random.angle(), gap);
    const slack = 1 - pouring.aligned;
    const turn = host.turn + random.pick([0, TURNS / 2]) + Math.round(random.around(4 * slack));
    const side = random.pick([0, 1, 1, 2, 3, 3]) * (Math.PI / 2) + random.around(1.5 * slack);
    return beside(host, footprint, turn, host.turn * TURN + side, gap);
  }

  function againstOthers(footprint: Footprint): Spot | undefined {
    let best: Spot | undefined;
    for (let tries = 0; tries < (best ? pouring.settling : TRIES) && open.length > 0; tries++) {
      const host = random.pick(open);
      const spot = nextTo(host.spot, footprint);
      if (best && toHeap(spot) > toHeap(best)) continue;
      if (fits(spot)) {
        host.refusals = 0;
        best = spot;
      } else if (++host.refusals > 60) open.splice(open.indexOf(host), 1);
    }
    return best;
  }

  function anywhere(footprint: Footprint): Spot | undefined {
    for (let tries = 0; tries < TRIES; tries++) {
      const { x, y } = (tries === 0 && heaps[lying.length]) || area.anyPoint();
      const spot = { footprint, x, y, turn: anyTurn() };
      if (fits(spot)) return spot;
    }
    return undefined;
  }

  /** Two halves as they lie after a cut: face to face, a little apart and askew. */
  function facingItsTwin(footprint: Footprint): Spot | undefined {
    const twin = lying.at(-1);
    const bothHalves = twin?.footprint.piece.pill?.kind === 'half' && footprint.piece.pill?.kind === 'half';
    if (!bothHalves || !random.chance(pouring.paired ?? 0.3 * pouring.touching)) return undefined;
    const turn = twin.turn + TURNS / 2 + random.int(-4, 4);
    const spot = beside(
      twin,
      footprint,
      turn,
      twin.turn * TURN + random.around(0.6),
      pouring.paired ? random.range(1, 1.15) : random.range(1.08, 1.4),
    );
    return fits(spot) ? spot : undefined;
  }

  function onOthers(piece: Piece): Body | undefined {
    const host = random.pick(lying);
    const bearing = random.angle();
    const leaning = compose(rotation(bearing, random.range(0.1, 0.55)), rotation(random.angle()));
    const footprint = footprintOf({ ...piece, attitude: compose(leaning, piece.attitude) });
    const spot = beside(host, footprint, 0, bearing, random.range(RIDING, 0.88));
    if (!fits(spot, RIDING) || !clearOf(riders, spot, SNUG)) return undefined;
    riders.push(spot);
    return bodyAt(spot, host.footprint.rest * 1.2);
  }

  const pile: { spot: Spot; height: number }[] = [];
  function onThePile(piece: Piece): Body | undefined {
    const [host] = times(3, () => random.pick(lying)).sort((a, b) => toHeap(a) - toHeap(b));
    const lean = random.chance(0.55) ? random.range(0, 0.25) : random.range(0.25, 0.95);
    const leaning = compose(rotation(random.angle(), lean), rotation(random.angle()));
    const footprint = footprintOf({ ...piece, attitude: compose(leaning, piece.attitude) });
    const spot = beside(host, footprint, 0, random.angle(), random.range(PILED, 0.8));
    const under = pile.filter((other) => overlap(other.spot, spot, SNUG));
    if (under.length > 2 || under.some((other) => overlap(other.spot, spot, RIDING))) return undefined;
    if (!fits(spot, PILED)) return undefined;
    const { rest } = host.footprint;
    const height = Math.max(rest, ...under.map((other) => other.height)) + 1.8 * rest;
    pile.push({ spot, height });
    return { ...bodyAt(spot, Math.max(0, height - footprint.rest)), layer: height };
  }

  const bodies: Body[] = [];
  let leftOut = 0;
  for (const piece of pieces) {
    const started = lying.length >= heaps.length;
    const rider = started && random.chance(pouring.riding) && (pouring.piled ? onThePile : onOthers)(piece);
    if (rider) {
      bodies.push(rider);
      continue;
    }
    const footprint = footprintOf(piece);
    const [first, second] =
      started && random.chance(pouring.touching) ? [againstOthers, anywhere] : [anywhere, againstOthers];
    const spot = facingItsTwin(footprint) ?? first(footprint) ?? second(footprint);
    if (spot) {
      lying.push(spot);
      open.push({ spot, refusals: 0 });
      bodies.push(bodyAt(spot));
    } else if (++leftOut > 3) break;
  }
  return bodies;
}

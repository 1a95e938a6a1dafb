import type { Body, Piece } from './body';
import { compose, moved, rotate, rotation, times } from './maths';

/** Turns come in this many steps, so that turning a footprint only shifts its table. */
export const TURNS = 64;
const MASK = TURNS - 1;
export const TURN = (2 * Math.PI) / TURNS;
const COS = Float64Array.from(times(TURNS, (step) => Math.cos(step * TURN)));
const SIN = Float64Array.from(times(TURNS, (step) => Math.sin(step * TURN)));

/** The ground that a piece covers, as how far it reaches from its centre in each direction. */
export interface Footprint {
  piece: Piece;
  reach: Float64Array;
  radius: number;
  /** The height of its centre when it rests on the ground. */
  rest: number;
}

export interface Spot {
  footprint: Footprint;
  x: number;
  y: number;
  turn: number;
}

export function footprintOf(piece: Piece): Footprint {
  const reach = new Float64Array(TURNS);
  let rest = 0;
  for (const point of piece.solid.hull) {
    const turned = rotate(piece.attitude, moved(point, piece.solid.centre, -1));
    rest = Math.max(rest, -turned[2]);
    for (let step = 0; step < TURNS; step++) {
      const along = turned[0] * COS[step] + turned[1] * SIN[step];
      if (along > reach[step]) reach[step] = along;
    }
  }
  return { piece, reach, radius: Math.max(...reach), rest };
}

export const reachOf = (spot: Spot, step: number) => spot.footprint.reach[(step - spot.turn) & MASK];

const span = (a: Spot, b: Spot, step: number) => reachOf(a, step) + reachOf(b, step + TURNS / 2);

/** Whether two spots overlap once both are shrunk to `share` of their size. */
export function overlap(a: Spot, b: Spot, share: number): boolean {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const apart = a.footprint.radius + b.footprint.radius;
  if (dx * dx + dy * dy > apart * apart) return false;
  for (let step = 0; step < TURNS; step++) {
    if (dx * COS[step] + dy * SIN[step] >= span(a, b, step) * share) return false;
  }
  return true;
}

/** The spot at `bearing` from a host, at `share` of the distance where the two would just touch. */
export function beside(host: Spot, footprint: Footprint, turn: number, bearing: number, share: number): Spot {
  const spot = { footprint, x: host.x, y: host.y, turn };
  const dx = Math.cos(bearing);
  const dy = Math.sin(bearing);
  let touching = Infinity;
  for (let step = 0; step < TURNS; step++) {
    const along = dx * COS[step] + dy * SIN[step];
    if (along > 0.1) touching = Math.min(touching, span(host, spot, step) / along);
  }
  spot.x += dx * touching * share;
  spot.y += dy * touching * share;
  return spot;
}

/** The piece as it lies at a spot, `lift` above the ground. */
export function bodyAt({ footprint, x, y, turn }: Spot, lift = 0): Body {
  return {
    ...footprint.piece,
    attitude: compose(rotation(turn * TURN), footprint.piece.attitude),
    position: [x, y, footprint.rest + lift],
    layer: Math.sign(lift),
  };
}

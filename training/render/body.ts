import type { PillKind } from '../../supabase/functions/count-pills/contract';
import type { Colour } from './colour';
import type { Rotation, Vec3 } from './maths';
import type { Field } from './noise';
import type { Solid } from './solid';

/** How a surface looks, in the solid's own coordinates. */
export interface Coat {
  colourAt: (point: Vec3) => Colour;
  /** The strength of highlights; 0 is matt. */
  gloss: number;
  /** How far light passes through, as in a softgel. */
  clarity?: number;
  metal?: boolean;
  /** The depth of what is stamped into the upper face. */
  stamp?: Field;
  /** The colour of a broken face. */
  core?: Colour;
}

/** A solid in the attitude it will lie in, before it has a place. */
export interface Piece {
  solid: Solid;
  coat: Coat;
  attitude: Rotation;
  /** Absent on clutter. `size` is √(length × width) of the pill before any cut. */
  pill?: { kind: PillKind; size: number };
}

export interface Body extends Piece {
  /** Where the solid's centre is in the world. */
  position: Vec3;
  /** Bodies of a higher layer lie on those of a lower one. */
  layer: number;
}

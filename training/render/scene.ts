import type { Box, PillKind } from '../../supabase/functions/count-pills/contract';
import type { Body } from './body';
import type { Camera } from './camera';
import type { Exposure } from './exposure';
import type { Lighting } from './lighting';
import type { Material } from './materials';
import type { Tray } from './tray';
import type { Visibility } from './visibility';

/** Everything that decides a picture. */
export interface Scene {
  camera: Camera;
  desk: Material;
  tray?: Tray;
  /** How strongly the ground mirrors what lies on it. */
  polish: number;
  bodies: Body[];
  lighting: Lighting;
  exposure: Exposure;
}

/** The truth about one pill, in pixels. */
export interface PillLabel extends Box, Visibility {
  kind: PillKind;
  /** √(length × width) of the pill before any cut. */
  size: number;
  /** The ellipse that fits it, as the xx, xy and yy of a matrix whose eigenvalues are the squared half axes. */
  ellipse: [number, number, number];
}

export interface Picture<Label = PillLabel> {
  width: number;
  height: number;
  rgb: Uint8Array;
  pills: Label[];
}

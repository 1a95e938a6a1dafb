import type { PillKind } from '../../supabase/functions/count-pills/contract';
import type { Coat, Piece } from './body';
import { rotation, type Rotation } from './maths';
import { pillCoat } from './pillCoat';
import { halved, pillForm, type PillShape } from './pillForm';
import type { Random } from './random';
import { Solid, type Form } from './solid';

const QUARTER = Math.PI / 2;

/** One medicine: every pill poured from its bottle looks the same, but lands its own way. */
export class Product {
  private readonly solid: Solid;

  constructor(
    private readonly shape: PillShape,
    private readonly form: Form,
    readonly coat: Coat,
    /** The share of pieces that land on their edge or on a broken face. */
    private readonly upended = 0,
  ) {
    this.solid = new Solid(form);
  }

  static random(random: Random, shape: PillShape, size: number, tumbled = false): Product {
    const form = pillForm(random, shape, size);
    const upended = tumbled ? random.range(0.2, 0.7) : random.chance(0.4) ? random.scale(0.02, 0.25) : 0;
    return new Product(shape, form, pillCoat(random, shape, form.outline), upended);
  }

  whole(random: Random): Piece {
    if (this.shape === 'capsule' || this.shape === 'softgel') {
      return this.piece('capsule', this.solid, rotation(0, 0, random.angle()));
    }
    const onEdge = rotation(0, 0, QUARTER + random.around(0.2));
    return this.piece('whole', this.solid, random.chance(this.upended) ? onEdge : this.lyingFlat(random));
  }

  half(random: Random): Piece {
    const solid = new Solid(halved(random, this.form));
    // Half of a long tablet is too tall to stay standing on its broken face.
    const stands = solid.halfSize[0] < 0.85 * solid.halfSize[1] && random.chance(this.upended);
    return this.piece('half', solid, stands ? rotation(0, QUARTER) : this.lyingFlat(random));
  }

  private lyingFlat(random: Random): Rotation {
    const rock = this.form.dome > 0 ? 0.1 : 0;
    return rotation(0, random.around(rock / 2), random.pick([0, Math.PI]) + random.around(rock));
  }

  private piece(kind: PillKind, solid: Solid, attitude: Rotation): Piece {
    const { halfLength, halfWidth } = this.form.outline;
    return { solid, coat: this.coat, attitude, pill: { kind, size: 2 * Math.sqrt(halfLength * halfWidth) } };
  }
}

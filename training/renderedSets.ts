import type { CountMode } from '../supabase/functions/count-pills/contract';
import { totalsByKind, type Truth } from './measures';
import { anyScene } from './render/anyScene';
import { Random } from './render/random';
import { render } from './render/render';
import { toSharp } from './toSharp';

export interface Case {
  set: string;
  name: string;
  mode: CountMode;
  jpeg: Uint8Array;
  truth: Truth;
}

const [WIDTH, HEIGHT] = [1600, 1200];
const MODES = { tablets: 'tablet', halves: 'half', capsules: 'capsule' } as const;
const ALL = ['tablets', 'halves', 'capsules'] as const;

// Their seeds lie far below sceneRecord.json's first training seed.
export const RENDERED_SETS = {
  tablets: { firstSeed: 1_000_000, contents: ['tablets'], fewest: 1, most: 100 },
  halves: { firstSeed: 2_000_000, contents: ['halves'], fewest: 1, most: 100 },
  capsules: { firstSeed: 3_000_000, contents: ['capsules'], fewest: 1, most: 100 },
  crowded: { firstSeed: 4_000_000, contents: ALL, fewest: 501, most: 1000 },
  empty: { firstSeed: 5_000_000, contents: ALL, fewest: 0, most: 0 },
} as const;

/** A whole photo. No scene is left out for being too hard. */
export async function renderedCase(
  set: keyof typeof RENDERED_SETS,
  index: number,
  setting: 'any' | 'tidy',
): Promise<Case> {
  const { firstSeed, fewest, most, ...choices } = RENDERED_SETS[set];
  const random = new Random(firstSeed + index);
  const contents = random.pick(choices.contents);
  for (;;) {
    const count = random.int(fewest, most);
    const largest = Math.min(160, Math.sqrt((0.45 * WIDTH * HEIGHT) / count));
    const frame = {
      width: WIDTH,
      height: HEIGHT,
      pillPixels: random.scale(Math.min(40, 0.85 * largest), largest),
    };
    const scene = anyScene(random, { frame, contents, count, setting, whole: true });
    // Clutter or a small dish may have left too little room.
    if (scene.bodies.filter(({ pill }) => pill).length < fewest) continue;
    const picture = render(scene);
    const { pills } = picture;
    return {
      set,
      name: `${set} ${index}`,
      mode: MODES[contents],
      jpeg: await toSharp(picture)
        .blur(random.range(0.3, 1.2))
        .jpeg({ quality: random.int(70, 92) })
        .toBuffer(),
      truth: { count: pills.length, items: pills, totals: totalsByKind(pills) },
    };
  }
}

// Which scenes each network is trained on.
import type { SceneBrief } from './render/anyScene';
import type { Random } from './render/random';
import type { Setting } from './render/settings';
import record from './sceneRecord.json';

export type Pupil = 'finder' | 'inspector';

const { side, maxPills } = record;
export const REAL_SHARE = 0.13;

const CONTENTS = {
  usual: { tablets: 22, halves: 46, capsules: 20, mixed: 12 },
  uncut: { tablets: 42, halves: 19, capsules: 24, mixed: 15 },
  cut: { tablets: 12, halves: 88 },
  round: { rounds: 55, tablets: 20, halves: 17, capsules: 8 },
};

/** Each setting's share of a network's scenes, its chance of being crowded, and what is poured. */
const SETTINGS: Record<Setting, Record<Pupil | 'crowded', number> & { poured: keyof typeof CONTENTS }> = {
  any: { finder: 29, inspector: 20, crowded: 0.55, poured: 'usual' },
  tidy: { finder: 9, inspector: 4, crowded: 0.55, poured: 'usual' },
  jostled: { finder: 13, inspector: 15, crowded: 0.8, poured: 'uncut' },
  heaped: { finder: 8, inspector: 5, crowded: 1, poured: 'uncut' },
  strewn: { finder: 13, inspector: 18, crowded: 0, poured: 'uncut' },
  washed: { finder: 8, inspector: 22, crowded: 0.1, poured: 'round' },
  cluttered: { finder: 14, inspector: 11, crowded: 0, poured: 'uncut' },
  office: { finder: 4, inspector: 2, crowded: 0, poured: 'uncut' },
  littered: { finder: 0, inspector: 6, crowded: 0, poured: 'uncut' },
  tumbled: { finder: 9, inspector: 19, crowded: 0.8, poured: 'cut' },
  paired: { finder: 5, inspector: 7, crowded: 0.8, poured: 'cut' },
};

/**
 * For the finder, mostly the size that the counter rescales pills to, and otherwise any that its first look may
 * meet. The inspector's windows are rescaled one by one, so a small pill stands for a photo taken from afar.
 */
export function anyPillPixels(random: Random, pupil: Pupil): number {
  if (pupil === 'inspector') return random.range(20, 62);
  const [low, high] = { tiny: [8, 21], usual: [21, 42], large: [42, 130] }[
    random.weighted({ tiny: 9, usual: 80, large: 11 })
  ];
  return random.scale(low, high);
}

export function anyBrief(random: Random, pupil: Pupil, usualPixels: number): SceneBrief {
  const shares = Object.entries(SETTINGS).map(([name, each]) => [name, each[pupil]]);
  const setting = random.weighted(Object.fromEntries(shares) as Record<Setting, number>);
  const empty = random.chance(setting === 'cluttered' ? 0.5 : 0.05);
  // With no pill to go by, the counter zooms until a letter or a screw is the size of one. Beyond this range,
  // so are bottle caps and crumbs, and refusing those would teach the finder to refuse a lone tablet.
  const pillPixels = empty ? random.scale(17, 110) : usualPixels;
  const room = (side / pillPixels) ** 2;
  // The inspector learns nothing from bare ground.
  const sparsest = pupil === 'inspector' ? 0.04 : 0.015;
  const filled = random.chance(SETTINGS[setting].crowded)
    ? random.range(0.25, 0.95)
    : random.scale(sparsest, setting === 'strewn' ? 0.12 : 0.3);
  return {
    frame: { width: side, height: side, pillPixels },
    contents: random.weighted(CONTENTS[SETTINGS[setting].poured] as Record<SceneBrief['contents'], number>),
    setting,
    count: empty ? 0 : Math.min(maxPills, Math.ceil(room * filled)),
    whole: random.chance(pillPixels < 20 ? 0.6 : 0.2),
  };
}

// The sorts of scene that can be drawn.
import { anyClutter, keypad, lookalike } from './clutter';
import type { Pouring } from './layout';
import { anyLighting, washedOut, type Lighting } from './lighting';
import { anyPouring, faceToFace, inHeaps, oftenApart, wellApart } from './pouring';
import type { Random } from './random';

export interface Choices {
  /** The chance that the ground has the pills' colour. */
  alike: number;
  tray: number;
  /** Whether the desk is always plain. */
  plainDesk?: boolean;
  /** The chance of a desk with marks as large as pills. */
  marked?: number;
  clutter: number;
  /** What clutter is made of, and how many things are added to the usual few. */
  thing: typeof anyClutter;
  moreThings: number;
  /** The chance that some pills lie on others. */
  riding: number;
  pouring: (random: Random, riding: number, whole: boolean) => Pouring;
  /** Whether many pieces stand on edge. */
  tumbled?: boolean;
  /** The least share of halves, where tablets are cut. */
  fewestHalves: number;
  lighting: (random: Random, alike: boolean) => Lighting;
}

const USUAL: Choices = {
  alike: 0,
  tray: 0.4,
  clutter: 0,
  thing: anyClutter,
  moreThings: 0,
  riding: 0,
  pouring: anyPouring,
  fewestHalves: 0.05,
  lighting: (random, alike) => anyLighting(random, random.chance(alike ? 0.55 : 0.1)),
};

export const SETTINGS = {
  any: { ...USUAL, alike: 0.2, tray: 0.5, clutter: 0.4, riding: 0.25 },
  // A pharmacist who takes care.
  tidy: { ...USUAL, tray: 1, plainDesk: true },
  // These teach what is no pill.
  cluttered: { ...USUAL, tray: 0.2, marked: 0.6, clutter: 0.8 },
  office: { ...USUAL, alike: 0.4, tray: 0.6, clutter: 1, thing: keypad },
  littered: { ...USUAL, alike: 0.1, tray: 0.2, clutter: 1, thing: lookalike, moreThings: 4 },
  // These teach that a thing which lies alone, or shows only by its shadow, may still be one.
  strewn: { ...USUAL, alike: 0.6, tray: 0.3, clutter: 0.25, pouring: wellApart },
  washed: { ...USUAL, alike: 1, tray: 0.2, riding: 0.2, pouring: oftenApart, lighting: washedOut },
  // These teach what a pill looks like under another, and under many.
  jostled: { ...USUAL, alike: 0.25, clutter: 0.15, riding: 1 },
  heaped: { ...USUAL, alike: 0.4, tray: 0.3, clutter: 0.1, pouring: inHeaps },
  // These teach the halves that pass for wholes.
  tumbled: { ...USUAL, alike: 0.15, riding: 0.1, tumbled: true, fewestHalves: 0.12 },
  paired: { ...USUAL, alike: 0.15, pouring: faceToFace, fewestHalves: 0.5 },
} satisfies Record<string, Choices>;

export type Setting = keyof typeof SETTINGS;

// The ways that pills come to lie.
import type { Pouring } from './layout';
import type { Random } from './random';

export const wellApart = (): Pouring => ({ touching: 0, settling: 1, aligned: 0, riding: 0, heaps: 1 });

export const faceToFace = (random: Random): Pouring => ({
  touching: random.next(),
  settling: 5,
  aligned: 0.3,
  riding: 0,
  heaps: 2,
  paired: 0.85,
});

export const inHeaps = (random: Random): Pouring => ({
  touching: random.range(0.8, 1),
  settling: random.scale(3, 80),
  aligned: 0.2,
  riding: random.range(0.1, 0.6),
  piled: true,
  heaps: random.int(1, 2),
});

export const oftenApart: typeof anyPouring = (random, ...rest) =>
  random.chance(0.6) ? wellApart() : anyPouring(random, ...rest);

export function anyPouring(random: Random, ridingChance: number, whole: boolean): Pouring {
  // Deep heaps hide pills. The network must learn to tell them, but a whole photo has to be countable.
  const riding = random.chance(ridingChance) ? random.scale(0.04, whole ? 0.15 : 0.7) : 0;
  switch (random.weighted({ scattered: 32, clumped: 36, packed: 34, rows: 8 })) {
    case 'scattered':
      return { touching: random.range(0, 0.4), settling: 1, aligned: 0.2, riding, heaps: 1 };
    case 'clumped':
      return {
        touching: random.range(0.6, 0.95),
        settling: random.scale(1, 25),
        aligned: random.range(0.1, 0.7),
        riding,
        heaps: random.int(1, 4),
      };
    case 'packed':
      return {
        touching: random.range(0.93, 1),
        settling: random.int(60, 350),
        aligned: random.range(0.2, 0.7),
        riding,
        heaps: random.int(1, 2),
      };
    case 'rows':
      return {
        touching: 1,
        settling: random.int(15, 150),
        aligned: random.range(0.93, 1),
        riding: 0,
        heaps: 1,
      };
  }
}

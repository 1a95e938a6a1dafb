import { expect, test } from 'vitest';
import { anyScene } from './anyScene';
import { times } from './maths';
import { Random } from './random';
import { render } from './render';

const frame = { width: 160, height: 120, pillPixels: 14 };
const picture = (seed: number) =>
  render(anyScene(new Random(seed), { frame, contents: 'halves', count: 20, whole: true }));

test('a seed always gives the same picture, and another seed another', () => {
  expect(picture(1)).toEqual(picture(1));
  expect(picture(1).pills).not.toEqual(picture(2).pills);
});

test('every labelled pill of a whole photo is inside it, and nearly all are in plain view', () => {
  const pills = times(25, picture).flatMap(({ pills }) => pills);
  expect(pills.length).toBeGreaterThan(300);
  for (const { x, y, w, h } of pills) {
    expect(Math.min(x - w / 2, y - h / 2, frame.width - x - w / 2, frame.height - y - h / 2)).toBeGreaterThan(
      0,
    );
  }
  expect(pills.filter(({ covered }) => covered > 0.5).length).toBeLessThan(pills.length / 50);
});

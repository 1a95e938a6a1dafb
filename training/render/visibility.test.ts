import { expect, test } from 'vitest';
import { times } from './maths';
import { visibilities } from './visibility';

test('a body half under another is seen at the middle of its other half, and both are heaped', () => {
  const width = 40;
  const drawn = [0, 5, 20].map((left) => times(10, (x) => left + x));
  const owners = new Int16Array(width).fill(-1);
  drawn.forEach((pixels, body) => pixels.forEach((pixel) => (owners[pixel] = body)));
  expect(visibilities(drawn, owners, width)).toEqual([
    { covered: 0.5, shift: [-2.5, 0], heaped: true },
    { covered: 0, shift: [0, 0], heaped: true },
    { covered: 0, shift: [0, 0], heaped: false },
  ]);
});

import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decode } from '@/training/nodeCounter';
import { COUNT_LIMITS } from '../contract.ts';
import { CountError } from '../countError.ts';

const raw = { width: 96, height: 64, channels: 3 } as const;
const picture = () =>
  sharp(
    Uint8Array.from({ length: 96 * 64 * 3 }, (_, at) => (at * at) % 251),
    { raw },
  );
const plain = await picture().jpeg().toBuffer();
const progressive = await picture().jpeg({ progressive: true }).toBuffer();
const END = plain.subarray(-2);

function claiming(width: number, height: number) {
  const forged = Buffer.from(plain);
  const header = forged.indexOf(Buffer.from([0xff, 0xc0]));
  forged.writeUInt16BE(height, header + 5);
  forged.writeUInt16BE(width, header + 7);
  return forged;
}

const lastScan = progressive.subarray(progressive.lastIndexOf(Buffer.from([0xff, 0xda])), -2);

test.each([
  ['an empty file', 'not_jpeg', Buffer.alloc(0)],
  ['a PNG', 'not_jpeg', await picture().png().toBuffer()],
  ['a file cut in its header', 'damaged_jpeg', plain.subarray(0, 40)],
  ['a file cut in its pixels', 'damaged_jpeg', plain.subarray(0, -300)],
  ['a cut progressive file', 'damaged_jpeg', progressive.subarray(0, -300)],
  ['a cut file with its end marker put back', 'damaged_jpeg', Buffer.concat([plain.subarray(0, -300), END])],
  ['a file with no picture in it', 'damaged_jpeg', Buffer.concat([plain.subarray(0, 2), END])],
  ['a picture of no size', 'damaged_jpeg', claiming(0, 0)],
  ['a small file that claims to be huge', 'too_large', claiming(60_000, 60_000)],
  ['a picture one pixel too tall', 'too_large', claiming(96, COUNT_LIMITS.maxPhotoSide + 1)],
  ['too many bytes', 'too_large', Buffer.concat([plain, Buffer.alloc(COUNT_LIMITS.maxPhotoBytes)])],
  [
    'endless scans',
    'too_large',
    Buffer.concat([progressive.subarray(0, -2), ...Array(500).fill(lastScan), END]),
  ],
])('%s is refused as %s, and the next photo still decodes', async (_, code, bytes) => {
  await expect(decode(bytes)).rejects.toMatchObject({ code });
  expect(await decode(plain)).toMatchObject({ width: 96, height: 64 });
});

test('data after the picture, as in a motion photo, is ignored', async () => {
  expect(await decode(Buffer.concat([plain, claiming(60_000, 60_000)]))).toEqual(await decode(plain));
});

test('a damaged photo does not spoil one that arrives with it', async () => {
  const results = await Promise.allSettled([claiming(0, 0), plain].map(decode));
  expect(results).toMatchObject([{ status: 'rejected' }, { value: await decode(plain) }]);
});

test('any change to a file ends in a whole picture or a refusal', async () => {
  const changes = fc.array(fc.tuple(fc.nat(plain.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(changes, async (edits) => {
      const bytes = Buffer.from(plain);
      for (const [at, value] of edits) bytes[at] = value;
      await decode(bytes).then(
        ({ width, height, data }) => expect(data.length).toBe(width * height * 4),
        (error) => expect(error).toBeInstanceOf(CountError),
      );
    }),
  );
});

import { COUNT_LIMITS } from '../contract.ts';
import { CountError } from '../countError.ts';

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** Encoders write about ten scans. Each costs a pass over the photo, so thousands of tiny ones would stall the decoder. */
const MAX_SCANS = 32;

const isFrameHeader = (code: number) => code >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(code);
/** Padding, an escaped 0xff and the restart markers carry no length. */
const standsAlone = (code: number) => code === MARKER || code <= 1 || (code >= 0xd0 && code <= 0xd7);

export function checkByteCount(count: number): void {
  if (count > COUNT_LIMITS.maxPhotoBytes) {
    throw new CountError(
      'too_large',
      `The photo must be at most ${COUNT_LIMITS.maxPhotoBytes / 2 ** 20} MB.`,
    );
  }
}

/** Walks a file's markers, to refuse what would be too costly to decode or would decode only in part. */
export function checkJpeg(bytes: Uint8Array): void {
  checkByteCount(bytes.length);
  if (bytes[0] !== MARKER || bytes[1] !== START_OF_IMAGE)
    throw new CountError('not_jpeg', 'The photo must be a JPEG.');
  const wordAt = (at: number) => (bytes[at] << 8) | bytes[at + 1];
  let scans = 0;
  for (let at = bytes.indexOf(MARKER, 2); at >= 0;) {
    const code = bytes[at + 1];
    if (code === END_OF_IMAGE) return;
    if (code === START_OF_SCAN && ++scans > MAX_SCANS) {
      throw new CountError('too_large', `The JPEG must have at most ${MAX_SCANS} scans.`);
    }
    if (isFrameHeader(code) && Math.max(wordAt(at + 5), wordAt(at + 7)) > COUNT_LIMITS.maxPhotoSide) {
      throw new CountError(
        'too_large',
        `The photo must be at most ${COUNT_LIMITS.maxPhotoSide} px on its long side.`,
      );
    }
    at = bytes.indexOf(MARKER, at + (standsAlone(code) ? 1 : 2 + wordAt(at + 2)));
  }
  throw new CountError('damaged_jpeg', 'The JPEG is cut off.');
}

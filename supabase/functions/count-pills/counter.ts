import type { Box } from './contract.ts';
import { isCounted } from './counting/candidates.ts';
import { doubtsAmong } from './counting/doubts.ts';
import { findPills } from './counting/findPills.ts';
import { kindOf } from './counting/kinds.ts';
import { warningsFor } from './counting/warnings.ts';
import type { Counter } from './handler.ts';
import type { Decoder } from './photo/decodeJpeg.ts';

const tenths = (value: number) => Math.round(value * 10) / 10;
const boxOf = ({ x, y, w, h }: Box): Box => ({ x: tenths(x), y: tenths(y), w: tenths(w), h: tenths(h) });

export const createCounter =
  (decode: Decoder): Counter =>
  async (jpeg, mode) => {
    const photo = await decode(jpeg);
    const candidates = findPills(photo);
    const pills = candidates.filter(isCounted);
    return {
      detections: pills.map((pill) => ({
        ...boxOf(pill),
        ...kindOf(pill, mode),
        score: Number(pill.score.toFixed(3)),
      })),
      doubts: doubtsAmong(candidates).map(boxOf),
      warnings: warningsFor(photo, pills),
    };
  };

// What the app and the function agree on. It imports nothing, so Metro, Node and Deno can all load it.
//
// Request: POST `count-pills?mode=half` with a member's token and the JPEG's bytes as the body.

export const COUNT_FUNCTION = 'count-pills';

export const COUNT_MODES = ['tablet', 'half', 'capsule'] as const;
export type CountMode = (typeof COUNT_MODES)[number];
export const DEFAULT_COUNT_MODE: CountMode = 'half';

export const PILL_KINDS = ['whole', 'half', 'capsule'] as const;
export type PillKind = (typeof PILL_KINDS)[number];

/** Faults of the whole photo. The app translates these codes. */
export type CountWarning = 'blurred' | 'too_dark' | 'too_far' | 'cut_off';

export const COUNT_LIMITS = {
  /** The app shrinks a photo to this long side before it sends it. */
  photoSide: 1600,
  /** The function refuses more than this, going by the JPEG's header. */
  maxPhotoSide: 2048,
  maxPhotoBytes: 4 * 1024 * 1024,
  requestsPerMinute: 30,
  /** A weaker detection is dropped, and may come back as a doubt. */
  minScore: 0.5,
} as const;

/** `x` and `y` are the centre of what shows of the pill, in pixels of the upright photo. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface Detection extends Box {
  /** Decided by the mode: `tablet` gives whole, `capsule` gives capsule, `half` gives whole or half. */
  kind: PillKind;
  score: number;
  /** Present where the model is sure of another kind than the mode gave. */
  seen_as?: PillKind;
}

export interface CountReply {
  detections: Detection[];
  /** Places where the count may be wrong, the most doubtful first. */
  doubts: Box[];
  warnings: CountWarning[];
}

export const COUNT_ERROR_STATUS = {
  unknown_mode: 400,
  unauthorized: 401,
  method_not_allowed: 405,
  too_large: 413,
  not_jpeg: 415,
  damaged_jpeg: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type CountErrorCode = keyof typeof COUNT_ERROR_STATUS;

export interface CountErrorReply {
  error: CountErrorCode;
  /** In English, for logs and developers. The app words its own text from `error`. */
  message: string;
}

import { z } from 'zod';
import { PILL_KINDS, type CountWarning } from '@/supabase/functions/count-pills/contract';

const box = z.object({ x: z.number(), y: z.number(), w: z.number().min(0), h: z.number().min(0) });

const warnings = {
  blurred: 'blurred',
  too_dark: 'too_dark',
  too_far: 'too_far',
  cut_off: 'cut_off',
  other: 'other',
} as const satisfies { [Code in CountWarning | 'other']: Code };

export const replySchema = z.object({
  detections: box
    .extend({ kind: z.enum(PILL_KINDS), score: z.number(), seen_as: z.enum(PILL_KINDS).optional() })
    .array(),
  doubts: box.array().default([]),
  // The function may be newer than the app. A warning that the app does not know is still a warning.
  warnings: z.enum(warnings).catch('other').array().default([]),
});

export type Reply = z.infer<typeof replySchema>;

import { z } from 'zod';

/** A time in one spelling (UTC, milliseconds), so that stamps compare as strings. */
export const stamp = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

/** Counts as Postgres does, by code point. */
export const characterCount = (text: string) => [...text].length;

/** Text without what Postgres cannot store: NUL and halves of surrogate pairs. */
export const storableText = (text: string) =>
  [...text].filter((character) => !/^[\0\ud800-\udfff]$/.test(character)).join('');

/** A required line or passage of a user's text. */
export const userText = (max: number, messages: { empty: string; tooLong: string }) =>
  z
    .string()
    .overwrite(storableText)
    .trim()
    .min(1, messages.empty)
    .refine((text) => characterCount(text) <= max, messages.tooLong);

/** A stored JSON value, or nothing if it is missing or cannot be read. */
export function parseStored<Value>(schema: z.ZodType<Value>, stored: string | null) {
  try {
    return schema.parse(JSON.parse(stored ?? ''));
  } catch {
    return undefined;
  }
}

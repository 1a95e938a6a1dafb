import { z } from 'zod';
import { figureNames } from './figures';

export const fieldNames = ['name', ...figureNames] as const;

/** The text of the fields that were changed and not saved. */
export const draftCollection = {
  name: 'scenarioDrafts',
  schema: z.array(z.tuple([z.enum(fieldNames), z.string()])),
  isUnsent: () => true,
};

import { z } from 'zod';
import { characterCount, stamp } from '@/lib/schemas';
import { perFigure } from './figures';

export const maxNameLength = 60;

export const namedFiguresSchema = z.object({ name: z.string(), ...perFigure(() => z.number()) });
export type NamedFigures = z.infer<typeof namedFiguresSchema>;

/** A row of `rent_scenarios`. */
export const scenarioRowSchema = namedFiguresSchema.extend({
  id: z.string(),
  user_id: z.string(),
  source_id: z.string().nullable(),
  updated_at: stamp,
  deleted_at: stamp.nullable(),
});
export type ScenarioRow = z.infer<typeof scenarioRowSchema>;

/** A scenario as the device holds it. */
const scenarioSchema = scenarioRowSchema.extend({
  sync_state: z.enum(['synced', 'pending']),
  /** The stamp of the server's version that this one was edited from. */
  based_on: stamp.nullable(),
});
export type Scenario = z.infer<typeof scenarioSchema>;

export const isPending = (scenario: Scenario) => scenario.sync_state === 'pending';

export const scenarioCollection = { name: 'scenarios', schema: scenarioSchema, isUnsent: isPending };

/** The name with `suffix` added, shortened first if the two would be too long. */
export const copyName = (name: string, suffix: string) =>
  [...name]
    .slice(0, maxNameLength - characterCount(suffix))
    .join('')
    .trimEnd() + suffix;

import { z } from 'zod';
import { stored, useCollection, useRecord } from './useCollection';

const preferences = { name: 'preferences', schema: z.string() };

/** A choice that the device remembers for the user. It starts as the first of `options`. */
export function usePreference<Value extends string>(name: string, options: readonly [Value, ...Value[]]) {
  const collection = useCollection(preferences);
  const remembered = useRecord(preferences, name);
  const choose = (value: Value) => void stored(collection.put({ [name]: value }));
  return [options.find((option) => option === remembered) ?? options[0], choose] as const;
}

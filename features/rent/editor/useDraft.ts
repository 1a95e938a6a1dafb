import { useEffect, useState } from 'react';
import { z } from 'zod';
import { stored, useCollection } from '@/hooks/useCollection';
import { figureNames } from '../rules/figures';
import type { ScenarioForm } from './useScenarioForm';

const fieldNames = ['name', ...figureNames] as const;

/** The text of the fields that were changed and not saved. */
export const draftCollection = {
  name: 'scenarioDrafts',
  schema: z.array(z.tuple([z.enum(fieldNames), z.string()])),
  isUnsent: () => true,
};

/** Keeps what was typed through what the app cannot ask about: a restart, or a browser's Back. */
export function useDraft(key: string, form: ScenarioForm) {
  const drafts = useCollection(draftCollection);
  const [found] = useState(() => drafts.store.getState()[key]);

  useEffect(() => {
    for (const [name, text] of found ?? [])
      form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
    return form.subscribe({
      formState: { values: true },
      callback({ values, defaultValues, name: typedIn }) {
        if (!typedIn) return;
        const changed = fieldNames.filter((name) => values[name] !== defaultValues?.[name]);
        void stored(
          changed.length > 0
            ? drafts.put({ [key]: changed.map((name) => [name, values[name]]) })
            : drafts.remove(key),
        );
      },
    });
  }, [drafts, form, found, key]);

  return { restored: found !== undefined, discard: () => void stored(drafts.remove(key)) };
}

import { useEffect, useState } from 'react';
import { stored, useCollection } from '@/hooks/useCollection';
import { draftCollection, fieldNames } from '../rules/draft';
import type { ScenarioForm } from './useScenarioForm';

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

import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatNumber } from '@/lib/format';
import { numberSchema } from '@/lib/numberSchema';
import { userText } from '@/lib/schemas';
import { figureRules, perFigure } from '../rules/figures';
import { maxNameLength, type NamedFigures } from '../rules/scenario';

function formSchemas(t: TFunction) {
  const emptyIsZero = z.string().overwrite((text) => text.trim() || '0');
  const figures = z.object(perFigure((name) => emptyIsZero.pipe(numberSchema(t, figureRules[name]))));
  const name = userText(maxNameLength, {
    empty: t('rent.editor.nameNeeded'),
    tooLong: t('common.tooLong', { max: maxNameLength }),
  });
  return { figures, whole: figures.extend({ name }) };
}

export type ScenarioForm = ReturnType<typeof useScenarioForm>['form'];

/** The editor's form, and its figures whenever all of them can be read. */
export function useScenarioForm(saved: NamedFigures | undefined) {
  const { t } = useTranslation();
  const schemas = useMemo(() => formSchemas(t), [t]);
  const typed = useMemo(
    () => ({
      name: saved?.name ?? '',
      ...perFigure((name) => (saved?.[name] ? formatNumber(saved[name]) : '')),
    }),
    [saved],
  );
  const form = useForm({
    resolver: zodResolver(schemas.whole),
    mode: 'onChange',
    defaultValues: typed,
    // Another device's edit shows in the fields that were not touched here.
    values: saved && typed,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  return {
    form,
    figures: schemas.figures.safeParse(useWatch({ control: form.control })).data,
    edited: Object.keys(form.formState.dirtyFields).length > 0,
  };
}

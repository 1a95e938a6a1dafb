import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { stored } from '@/hooks/useCollection';
import { questionFormSchema, type TypedQuestion } from '../rules/question';
import { useDevice } from '../useDevice';

const blank: TypedQuestion = { region: '', site_type: '', budget: '', question: '', scenario_id: null };

export type QuestionForm = ReturnType<typeof useQuestionForm>['form'];

/** The form, which starts from the device's draft and keeps it up to date. */
export function useQuestionForm(scenarioId: string | undefined) {
  const { t } = useTranslation();
  const { question } = useDevice();
  const [draft] = useState(() => question.store.getState().draft);
  const [id, setId] = useState(() => draft?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(questionFormSchema(t)),
    mode: 'onChange',
    defaultValues: { ...(draft?.typed ?? blank), ...(scenarioId && { scenario_id: scenarioId }) },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type !== 'change') return;
          const sinceFirstSend = question.store.getState().draft?.sinceFirstSend && 'edited';
          void stored(question.put({ draft: { id, typed: { ...values }, sinceFirstSend } }));
        },
      }),
    [form, id, question],
  );

  function clear() {
    form.reset(blank);
    setId(randomUUID());
    void stored(question.remove('draft'));
  }

  return { id, form, clear };
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useUploadScenario } from '@/features/rent';
import { stored } from '@/hooks/useCollection';
import { supabase } from '@/lib/supabase';
import { showToast } from '@/store/toast';
import { insertConsultation } from '../api';
import type { Question, TypedQuestion } from '../rules/question';
import { refreshThread } from '../sync/threads';
import { useDevice } from '../useDevice';
import { siteText } from '../wording';

/** Sends the question as consultation `id`. However often it is tried, there is one consultation. */
export function useAsk(id: string) {
  const { t } = useTranslation();
  const device = useDevice();
  const uploadScenario = useUploadScenario();
  const asText = (asked: Omit<Question, 'scenario_id'>) =>
    `${asked.region} · ${siteText(t, asked)}\n${asked.question}`;

  // An earlier attempt arrived unseen. What was edited since then is offered as a message.
  async function rescueEdits(question: Question) {
    const thread = await refreshThread(supabase(), device, id);
    if (!thread) return;
    if (asText(thread) !== asText(question)) {
      const earlier = device.drafts.store.getState()[id] ?? '';
      await stored(device.drafts.put({ [id]: `${earlier}\n${asText(question)}`.trim() }));
      showToast({ tone: 'danger', message: t('consult.ask.sentBeforeEdit') });
    } else if (thread.scenario_id !== question.scenario_id) {
      showToast({ tone: 'danger', message: t('consult.ask.sentBeforeLink') });
    }
  }

  return useMutation({
    async mutationFn({ question, typed }: { question: Question; typed: TypedQuestion }) {
      const sinceFirstSend = device.question.store.getState().draft?.sinceFirstSend ?? 'unchanged';
      await stored(device.question.put({ draft: { id, typed, sinceFirstSend } }));
      if (question.scenario_id) await uploadScenario(question.scenario_id);
      const isFirst = await insertConsultation(supabase(), { ...question, id, user_id: device.userId });
      if (!isFirst) await rescueEdits(question);
      await stored(device.question.remove('draft'));
    },
  });
}

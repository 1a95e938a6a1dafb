import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Body, Pinned, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useProfile } from '@/features/account';
import { useScenarios } from '@/features/rent';
import { useCramped } from '@/hooks/useCramped';
import { useOnline } from '@/hooks/useOnline';
import { isScenarioMissing } from '../api';
import { useDevice } from '../useDevice';
import { Disclosure } from './Disclosure';
import { QuestionFields } from './QuestionFields';
import { ScenarioLink } from './ScenarioLink';
import { useAsk } from './useAsk';
import { useQuestionForm } from './useQuestionForm';

export function AskScreen() {
  const { t } = useTranslation();
  const { id, form, clear } = useQuestionForm(useLocalSearchParams<{ scenario?: string }>().scenario);
  const { display_name } = useProfile();
  const drafted = useStore(useDevice().question.store, ({ draft }) => draft !== undefined);
  const link = useController({ control: form.control, name: 'scenario_id' }).field;
  const linked = useScenarios().find((scenario) => scenario.id === link.value);
  const ask = useAsk(id);
  const online = useOnline();
  const cramped = useCramped();
  const [clearing, setClearing] = useState(false);
  const [body, setBody] = useState<ScrollView | null>(null);
  const sending = ask.isPending || ask.isSuccess;

  const send = form.handleSubmit(
    (question) =>
      ask.mutate(
        { question: { ...question, scenario_id: linked?.id ?? null }, typed: form.getValues() },
        { onSuccess: () => router.replace(`/consultation/${id}`) },
      ),
    // The form focuses a text field with an error; the chips have to be brought into view.
    (errors) => errors.site_type && body?.scrollTo({ y: 0 }),
  );
  const footer = (
    <>
      {!online && <Notice tone="warning" message={t('consult.ask.offline')} />}
      {online && ask.isError && (
        <Notice
          tone="danger"
          message={t(isScenarioMissing(ask.error) ? 'consult.ask.scenarioDeleted' : 'consult.ask.failed')}
        />
      )}
      <Button label={t('consult.ask.send')} onPress={send} busy={sending} disabled={!online} />
    </>
  );

  return (
    <Screen>
      <TopBar
        back="/consult"
        title={t('consult.ask.title')}
        subtitle={drafted ? t('consult.ask.draftSaved') : undefined}
      >
        {drafted && (
          <IconButton
            icon="trash-outline"
            label={t('consult.ask.clear.action')}
            disabled={sending}
            onPress={() => setClearing(true)}
          />
        )}
      </TopBar>
      <Body ref={setBody}>
        <QuestionFields form={form} locked={sending} />
        <ScenarioLink linked={linked} locked={sending} onChange={link.onChange} />
        <Disclosure name={display_name ?? ''} scenario={linked?.name} />
        {cramped && footer}
      </Body>
      {!cramped && <Pinned bottom>{footer}</Pinned>}
      {clearing && (
        <ConfirmSheet
          title={t('consult.ask.clear.title')}
          message={t('consult.ask.clear.message')}
          confirmLabel={t('consult.ask.clear.action')}
          onConfirm={() => {
            clear();
            ask.reset();
            setClearing(false);
          }}
          onClose={() => setClearing(false)}
        />
      )}
    </Screen>
  );
}

import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Body, Pinned, Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { goBack, TopBar } from '@/components/ui/TopBar';
import { stored, useCollection } from '@/hooks/useCollection';
import { useCramped } from '@/hooks/useCramped';
import { useMember } from '@/hooks/useMember';
import { MissingScenario } from '../MissingScenario';
import { Breakdown } from '../report/Breakdown';
import { ResultCard } from '../report/ResultCard';
import { scenarioCollection } from '../rules/scenario';
import { saveScenario } from '../sync';
import { useDuplicate } from '../useDuplicate';
import { useScenario } from '../useScenarios';
import { useShareText } from '../useShareText';
import { scenarioText } from '../wording';
import { ScenarioFields } from './ScenarioFields';
import { useDraft } from './useDraft';
import { useScenarioForm } from './useScenarioForm';

export function EditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const exists = useScenario(id) !== undefined;
  // Once open, the editor stays, also when another device deletes the scenario: saving brings it back.
  const [openId, setOpenId] = useState(() => (id === 'new' ? randomUUID() : undefined));
  if (exists && openId !== id) setOpenId(id);
  return openId ? <Editor key={openId} id={openId} draftKey={id} /> : <MissingScenario />;
}

function Editor({ id, draftKey }: { id: string; draftKey: string }) {
  const { t } = useTranslation();
  const member = useMember();
  const scenarios = useCollection(scenarioCollection);
  const saved = useScenario(id);
  const source = useScenario(saved?.source_id);
  const { form, figures, edited } = useScenarioForm(saved);
  const draft = useDraft(draftKey, form);
  const duplicate = useDuplicate();
  const share = useShareText();
  const cramped = useCramped();
  const [detailed, setDetailed] = useState(false);

  // Leaving takes a render, so that the guard is off by then.
  const [exit, setExit] = useState<{ go: () => void }>();
  useEffect(() => exit?.go(), [exit]);
  function leave(go: () => void) {
    draft.discard();
    setExit((first) => first ?? { go });
  }

  const saveAnd = (go: () => void) =>
    form.handleSubmit(async (values) => {
      const edit = { ...values, id, user_id: member.id, source_id: saved?.source_id ?? null };
      if ((saved && !edited) || (await stored(saveScenario(scenarios, edit)))) leave(go);
    });
  const saveButton = <Button small={cramped} label={t('common.save')} onPress={saveAnd(() => goBack('/'))} />;

  // The copy takes what is on the screen, and the original stays as it was saved.
  const openCopy = form.handleSubmit((values) => {
    if (!saved || exit) return;
    const copyId = duplicate({ ...saved, ...values });
    leave(() => router.replace(`/scenario/${copyId}`));
  });

  return (
    <Screen>
      <TopBar
        back="/"
        title={saved?.name ?? t('rent.newScenario')}
        subtitle={saved && !edited ? t(`rent.sync.${saved.sync_state}`) : t('rent.editor.unsaved')}
      >
        {cramped
          ? saveButton
          : saved && (
              <IconButton icon="copy-outline" label={t('rent.actions.duplicate')} onPress={openCopy} />
            )}
      </TopBar>
      <Pinned>
        <ResultCard figures={figures} compact={cramped} onDetails={() => setDetailed(true)} />
      </Pinned>
      <Body>
        {draft.restored && edited && <Notice message={t('rent.editor.restored')} />}
        <ScenarioFields form={form} figures={figures} source={source} />
        <ListGroup>
          {cramped && saved && (
            <ListRow icon="copy-outline" label={t('rent.actions.duplicate')} onPress={openCopy} />
          )}
          <ListRow
            icon="share-outline"
            label={share.label}
            onPress={form.handleSubmit((values) => share.send(scenarioText(t, values)))}
          />
          <ListRow
            icon="chatbubbles-outline"
            label={t(saved && !edited ? 'rent.actions.ask' : 'rent.actions.saveAndAsk')}
            onPress={saveAnd(() => router.replace(`/consultation/new?scenario=${id}`))}
          />
        </ListGroup>
      </Body>
      {!cramped && <Pinned bottom>{saveButton}</Pinned>}
      {detailed && figures && (
        <Sheet title={t('rent.report.open')} onClose={() => setDetailed(false)}>
          <Breakdown figures={figures} />
        </Sheet>
      )}
      <LeaveGuard unsaved={edited && !exit} onDiscard={draft.discard} />
    </Screen>
  );
}

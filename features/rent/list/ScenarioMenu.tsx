import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { stored, useCollection } from '@/hooks/useCollection';
import { draftCollection } from '../rules/draft';
import { scenarioCollection, type Scenario } from '../rules/scenario';
import { deleteScenario } from '../sync';
import { useDuplicate } from '../useDuplicate';
import { useShareText } from '../useShareText';
import { scenarioText } from '../wording';

export function ScenarioMenu({ scenario, onClose }: { scenario: Scenario; onClose: () => void }) {
  const { t } = useTranslation();
  const scenarios = useCollection(scenarioCollection);
  const drafts = useCollection(draftCollection);
  const duplicate = useDuplicate();
  const share = useShareText();
  const [deleting, setDeleting] = useState(false);
  const closeAnd = (act: () => unknown) => () => {
    onClose();
    act();
  };

  if (deleting) {
    return (
      <ConfirmSheet
        title={t('rent.deleteTitle')}
        message={t('rent.deleteMessage', { name: scenario.name })}
        confirmLabel={t('rent.actions.delete')}
        onConfirm={closeAnd(() =>
          stored(Promise.all([deleteScenario(scenarios, scenario), drafts.remove(scenario.id)])),
        )}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={scenario.name} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="copy-outline"
          label={t('rent.actions.duplicate')}
          onPress={closeAnd(() => router.push(`/scenario/${duplicate(scenario)}`))}
        />
        <ListRow
          icon="share-outline"
          label={share.label}
          onPress={closeAnd(() => share.send(scenarioText(t, scenario)))}
        />
        <ListRow
          icon="chatbubbles-outline"
          label={t('rent.actions.ask')}
          onPress={closeAnd(() => router.push(`/consultation/new?scenario=${scenario.id}`))}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          label={t('rent.actions.delete')}
          onPress={() => setDeleting(true)}
        />
      </ListGroup>
    </Sheet>
  );
}

import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { stored, useCollection } from '@/hooks/useCollection';
import { copyName, scenarioCollection, type Scenario } from './rules/scenario';
import { saveScenario } from './sync';

/** Saves a copy that remembers its source, and returns the copy's id. */
export function useDuplicate() {
  const { t } = useTranslation();
  const scenarios = useCollection(scenarioCollection);
  return (source: Scenario) => {
    const id = randomUUID();
    const name = copyName(source.name, t('rent.copySuffix'));
    void stored(saveScenario(scenarios, { ...source, id, name, source_id: source.id }));
    return id;
  };
}

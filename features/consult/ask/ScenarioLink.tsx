import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { calculateProfit, useScenarios } from '@/features/rent';
import { formatWon } from '@/lib/format';
import { matcher, searchable } from '@/lib/searchText';
import { ScenarioTile } from '../ScenarioTile';

type Scenario = ReturnType<typeof useScenarios>[number];
type Props = { linked: Scenario | undefined; onChange: (id: string | null) => void };

const netOf = (scenario: Scenario) => ({ net: formatWon(calculateProfit(scenario).net) });

export function ScenarioLink({ linked, locked, onChange }: Props & { locked: boolean }) {
  const { t } = useTranslation();
  const hasAny = useScenarios().length > 0;
  const [choosing, setChoosing] = useState(false);
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {t('consult.ask.link.label')}
      </Text>
      <ScenarioTile
        variant="plain"
        name={linked?.name ?? t(hasAny ? 'consult.ask.link.choose' : 'consult.ask.link.noneSaved')}
        detail={
          linked
            ? t('consult.scenario.net', netOf(linked))
            : t(hasAny ? 'consult.ask.link.why' : 'consult.ask.link.how')
        }
        onPress={hasAny && !locked ? () => setChoosing(true) : undefined}
      />
      {choosing && <ScenarioSheet linked={linked} onChange={onChange} onClose={() => setChoosing(false)} />}
    </Column>
  );
}

const rowsAtOnce = 8;

/** The scenarios edited last. Search reaches the rest. */
function ScenarioSheet({ linked, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const scenarios = useScenarios();
  const [search, setSearch] = useState('');
  const matches = matcher(search);
  const found = scenarios
    .filter(({ name }) => !search || matches(searchable(name)))
    .sort((a, b) => Date.parse(b.updated_at) - Date.parse(a.updated_at));
  const choose = (id: string | null) => () => {
    onClose();
    onChange(id);
  };

  return (
    <Sheet title={t('consult.ask.link.choose')} onClose={onClose}>
      {scenarios.length > rowsAtOnce && (
        <SearchField label={t('consult.ask.link.search')} value={search} onChangeText={setSearch} />
      )}
      <View role="radiogroup" aria-label={t('consult.ask.link.choose')}>
        <ListGroup>
          <ListRow label={t('consult.ask.link.none')} chosen={!linked} onPress={choose(null)} />
          {found.slice(0, rowsAtOnce).map((scenario) => (
            <ListRow
              key={scenario.id}
              label={scenario.name}
              detail={t('consult.scenario.net', netOf(scenario))}
              chosen={scenario.id === linked?.id}
              onPress={choose(scenario.id)}
            />
          ))}
        </ListGroup>
      </View>
      {found.length > rowsAtOnce && (
        <Text variant="caption" color="muted" align="center">
          {t('consult.ask.link.more', { count: found.length - rowsAtOnce })}
        </Text>
      )}
    </Sheet>
  );
}

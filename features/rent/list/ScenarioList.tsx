import { router, useIsFocused } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Pinned, listProps } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { usePreference } from '@/hooks/usePreference';
import { matcher, searchable } from '@/lib/searchText';
import { inOrder, orders } from '../rules/order';
import { calculateProfit } from '../rules/profit';
import { useScenario, useScenarioDownload, useScenarios } from '../useScenarios';
import { ScenarioCard } from './ScenarioCard';
import { ScenarioMenu } from './ScenarioMenu';

export function ScenarioList() {
  const { t } = useTranslation();
  const scenarios = useScenarios();
  const { isLoading, isError, refetch } = useScenarioDownload({
    enabled: useIsFocused(),
    refetchInterval: 30_000,
  });
  const [order, setOrder] = usePreference('scenarioOrder', orders);
  const [search, setSearch] = useState('');
  const [sorting, setSorting] = useState(false);
  const [menuId, setMenuId] = useState<string>();
  const inMenu = useScenario(menuId);

  const entries = useMemo(() => {
    const all = scenarios.map((scenario) => ({
      scenario,
      profit: calculateProfit(scenario),
      text: searchable(scenario.name),
    }));
    return inOrder(all, order);
  }, [scenarios, order]);
  const sought = useDeferredValue(search);
  const shown = useMemo(() => {
    const matches = matcher(sought);
    return entries.filter(({ text }) => matches(text));
  }, [entries, sought]);

  return (
    <>
      {(scenarios.length > 1 || search !== '') && (
        <Pinned>
          <Row>
            <Column fill>
              <SearchField label={t('rent.list.search')} value={search} onChangeText={setSearch} />
            </Column>
            <IconButton icon="swap-vertical" label={t('rent.list.sort')} onPress={() => setSorting(true)} />
          </Row>
        </Pinned>
      )}
      <FlatList
        {...listProps}
        data={shown}
        initialNumToRender={6}
        windowSize={3}
        keyExtractor={({ scenario }) => scenario.id}
        renderItem={({ item }) => <ScenarioCard scenario={item.scenario} onMenu={setMenuId} />}
        ListHeaderComponent={
          isError ? (
            <Notice
              tone="warning"
              message={t('rent.list.syncFailed')}
              action={{ label: t('common.retry'), onPress: refetch }}
            />
          ) : null
        }
        ListEmptyComponent={
          scenarios.length > 0 ? (
            <EmptyState icon="search" tone="neutral" title={t('rent.list.noMatch')} />
          ) : isLoading ? (
            <Skeleton />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t('rent.list.empty')}
              message={t('rent.list.emptyHint')}
            />
          )
        }
      />
      <Pinned bottom>
        <Button icon="add" label={t('rent.newScenario')} onPress={() => router.push('/scenario/new')} />
      </Pinned>
      {inMenu && <ScenarioMenu scenario={inMenu} onClose={() => setMenuId(undefined)} />}
      {sorting && (
        <ChoiceSheet
          label={t('rent.list.sort')}
          options={orders.map((value) => ({ value, label: t(`rent.list.orders.${value}`) }))}
          value={order}
          onChange={setOrder}
          onClose={() => setSorting(false)}
        />
      )}
    </>
  );
}

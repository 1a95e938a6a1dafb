import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Pinned, Screen, listProps } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { TopBar } from '@/components/ui/TopBar';
import { useProfile } from '@/features/account';
import { useOnline } from '@/hooks/useOnline';
import { NotLoaded } from '../NotLoaded';
import { inGroups } from '../rules/order';
import { useConsultations, useListRefresh } from '../useConsultations';
import { useNow } from '../useNow';
import { ConsultationCard } from './ConsultationCard';
import { Invitation } from './Invitation';
import { useStrandedThread } from './useStrandedThread';

const filters = ['all', 'assigned', 'answered', 'closed'] as const;

export function ConsultScreen() {
  const { t } = useTranslation();
  const advises = useProfile().role === 'advisor';
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  return (
    <Screen tab>
      <TopBar title={t('shell.tabs.consult')} />
      {advises && (
        <Pinned>
          <Chips
            label={t('consult.list.filter')}
            options={filters.map((value) => ({ value, label: t(`consult.status.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </Pinned>
      )}
      <Consultations advises={advises} filter={advises ? filter : 'all'} />
      {!advises && (
        <Pinned bottom>
          <Button
            icon="add"
            label={t('consult.ask.title')}
            onPress={() => router.push('/consultation/new')}
          />
        </Pinned>
      )}
    </Screen>
  );
}

function Consultations({ advises, filter }: { advises: boolean; filter: (typeof filters)[number] }) {
  const { t } = useTranslation();
  const { id, awaitsAdvisorRole } = useProfile();
  const all = useConsultations();
  const refresh = useListRefresh(10_000);
  const stale = useOnline() && refresh.isError && all !== undefined;
  const strandedId = useStrandedThread(all);
  const now = useNow();

  const shown = all?.filter(({ status }) => filter === 'all' || status === filter) ?? [];
  const empty = filter !== 'all' ? 'filtered' : advises ? 'advisor' : 'member';
  const header = (
    <Column gap="md">
      {stale && (
        <Notice
          tone="warning"
          message={t('consult.list.stale')}
          action={{ label: t('common.retry'), onPress: refresh.refetch }}
        />
      )}
      {strandedId && (
        <Notice
          tone="warning"
          message={t('consult.list.stranded')}
          action={{
            label: t('consult.list.view'),
            onPress: () => router.push(`/consultation/${strandedId}`),
          }}
        />
      )}
      {awaitsAdvisorRole && <Notice icon="hourglass-outline" message={t('consult.list.roleWaiting')} />}
      {!advises && <Invitation />}
    </Column>
  );

  return (
    <FlatList
      {...listProps}
      data={inGroups(shown, id).flatMap((group) => [group, ...group.data])}
      // Without cards, a keyboard needs the list itself to scroll it.
      tabIndex={shown.length === 0 ? 0 : undefined}
      initialNumToRender={7}
      windowSize={5}
      keyExtractor={(item) => ('key' in item ? item.key : item.id)}
      renderItem={({ item }) =>
        'key' in item ? (
          <SectionLabel
            title={t(`consult.list.groups.${item.key}`)}
            detail={advises ? String(item.data.length) : undefined}
          />
        ) : (
          <ConsultationCard summary={item} now={now} />
        )
      }
      ListHeaderComponent={!advises || stale || strandedId ? header : null}
      ListEmptyComponent={
        all ? (
          <EmptyState
            icon="chatbubbles-outline"
            title={t(`consult.list.empty.${empty}.title`)}
            message={t(`consult.list.empty.${empty}.message`)}
          />
        ) : (
          <NotLoaded refresh={refresh} />
        )
      }
    />
  );
}

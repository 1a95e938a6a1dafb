import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Body, Pinned, Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TopBar } from '@/components/ui/TopBar';
import { CatalogueWait } from '../CatalogueWait';
import { topics } from '../rules/lecture';
import { useCatalogue } from '../useCatalogue';
import { useProgressDownload } from '../useProgress';
import { LectureList } from './LectureList';

const chips = ['all', ...topics] as const;

export function LearnScreen() {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const progress = useProgressDownload(useIsFocused());
  const [typed, setTyped] = useState('');
  const [chip, setChip] = useState<(typeof chips)[number]>('all');
  const refresh = () => Promise.all([catalogue.refetch(), progress.refetch()]);

  return (
    <Screen tab>
      <TopBar title={t('shell.tabs.learn')} />
      <Pinned>
        <SearchField label={t('learn.list.search')} value={typed} onChangeText={setTyped} />
        <Chips
          label={t('learn.list.topic')}
          options={chips.map((value) => ({ value, label: t(`learn.topics.${value}`) }))}
          value={chip}
          onChange={setChip}
        />
      </Pinned>
      {catalogue.lectures ? (
        <LectureList
          lectures={catalogue.lectures}
          topic={chip === 'all' ? undefined : chip}
          typed={typed.trim()}
          onAllTopics={() => setChip('all')}
          onRefresh={refresh}
          notice={
            catalogue.isError && (
              <Notice
                tone="warning"
                message={t('learn.list.stale')}
                action={{ label: t('common.retry'), onPress: refresh }}
              />
            )
          }
        />
      ) : (
        <Body>
          <CatalogueWait catalogue={catalogue} />
        </Body>
      )}
    </Screen>
  );
}

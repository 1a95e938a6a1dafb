import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { listProps } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { useOnline } from '@/hooks/useOnline';
import { LectureCard } from '../LectureCard';
import type { Lecture, Topic } from '../rules/lecture';
import { lectureSearch, type Hit } from '../rules/search';
import { Overview } from './Overview';

type Props = {
  lectures: Lecture[];
  topic?: Topic;
  typed: string;
  notice: ReactNode;
  onAllTopics: () => void;
  onRefresh: () => Promise<unknown>;
};

/** A card with its gap, and with its share of the bars above and below the list. */
const heightPerCard = 130;

const renderHit = ({ item }: { item: Hit }) => <LectureCard {...item} />;
const hitKey = ({ lecture }: Hit) => lecture.id;

export function LectureList({ lectures, topic, typed, notice, onAllTopics, onRefresh }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const pull = useMutation({ mutationFn: onRefresh });
  const search = useMemo(() => lectureSearch(lectures), [lectures]);
  const everywhere = useMemo(() => search(typed), [search, typed]);
  const hits = useMemo(
    () => everywhere.filter(({ lecture }) => !topic || lecture.category === topic),
    [everywhere, topic],
  );

  // A keystroke or a chip draws the cards in view first. The others follow when there is time.
  const inView = Math.ceil(useWindowDimensions().height / heightPerCard);
  const filter = `${topic} ${typed}`;
  const shown = useDeferredValue(filter) === filter ? hits : hits.slice(0, inView);

  const list = useRef<FlatList<Hit>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  return (
    <FlatList
      {...listProps}
      ref={list}
      testID="lectures"
      data={shown}
      renderItem={renderHit}
      keyExtractor={hitKey}
      initialNumToRender={inView}
      maxToRenderPerBatch={inView}
      windowSize={3}
      // A browser would take the jump to the top for a drag, and leave the search field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      refreshing={pull.isPending && online}
      onRefresh={() => pull.mutate()}
      ListHeaderComponent={
        <Column gap="md">
          {notice}
          {hits.length > 0 &&
            (typed ? (
              <SectionLabel title={t('learn.list.found', { count: hits.length })} />
            ) : (
              <Overview lectures={hits.map(({ lecture }) => lecture)} topic={topic} />
            ))}
        </Column>
      }
      ListEmptyComponent={
        typed && lectures.length > 0 ? (
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('learn.list.noMatch')}
            message={t('learn.list.noMatchHint')}
          >
            {everywhere.length > 0 && (
              <Button variant="outline" label={t('learn.list.searchAll')} onPress={onAllTopics} />
            )}
          </EmptyState>
        ) : (
          <EmptyState icon="play-circle-outline" title={t('learn.empty')} message={t('learn.emptyHint')} />
        )
      }
    />
  );
}

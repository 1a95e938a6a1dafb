import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Body, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { CatalogueWait } from '../CatalogueWait';
import { courseOf } from '../rules/course';
import { useCatalogue, type Catalogue } from '../useCatalogue';
import { Viewing } from './Viewing';

/** The second that a search result opens at. */
const startSchema = z.coerce.number().int().nonnegative().optional().catch(undefined);

// iOS would take a drag along the seek bar for a swipe back. The swipe from the edge stays.
const screenOptions = { fullScreenGestureEnabled: false };

// Also after a reload or a link, when the tab underneath is another one.
const toList = () => router.dismissTo('/learn');

export function LectureScreen() {
  const { t } = useTranslation();
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  const catalogue = useCatalogue();
  const { lectures = [] } = catalogue;
  const lecture = lectures.find((other) => other.id === id);
  if (!lecture) return <MissingLecture catalogue={catalogue} />;

  const course = courseOf(lectures, lecture.category);
  return (
    <Screen>
      <Stack.Screen options={screenOptions} />
      <TopBar
        back={toList}
        title={t(`learn.topics.${lecture.category}`)}
        subtitle={t('learn.numberOf', { number: course.indexOf(lecture) + 1, total: course.length })}
      />
      <Viewing
        key={id}
        lecture={lecture}
        course={course}
        startAt={startSchema.parse(at)}
        onRetry={catalogue.refetch}
      />
    </Screen>
  );
}

function MissingLecture({ catalogue }: { catalogue: Catalogue }) {
  const { t } = useTranslation();
  const isCertain = catalogue.lectures && catalogue.fetchStatus === 'idle' && !catalogue.isError;
  return (
    <Screen>
      <TopBar back={toList} title={t('learn.missing.screen')} />
      <Body>
        {isCertain ? (
          <EmptyState
            icon="videocam-off-outline"
            tone="neutral"
            title={t('learn.missing.title')}
            message={t('learn.missing.message')}
          >
            <Button variant="outline" label={t('learn.toList')} onPress={toList} />
          </EmptyState>
        ) : (
          <CatalogueWait catalogue={catalogue} />
        )}
      </Body>
    </Screen>
  );
}

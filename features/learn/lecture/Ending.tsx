import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Panel } from '../player/Panel';
import type { Lecture, Topic } from '../rules/lecture';

/** At a lecture's end: the next one, which waits for a tap, or the end of the course. */
export function Ending({ topic, next }: { topic: Topic; next?: Lecture }) {
  const { t } = useTranslation();
  return next ? (
    <Panel icon="checkmark" tone="accent" title={t('learn.upNext')} message={next.title}>
      <Button
        small
        variant="onBrand"
        icon="play"
        label={t('learn.ending.playNext')}
        onPress={() => router.replace(`/lecture/${next.id}`)}
      />
    </Panel>
  ) : (
    <Panel
      icon="ribbon"
      tone="accent"
      title={t('learn.ending.courseDone')}
      message={t('learn.ending.courseDoneHint', { topic: t(`learn.topics.${topic}`) })}
    >
      <Button small variant="onBrand" label={t('learn.toList')} onPress={() => router.dismissTo('/learn')} />
    </Panel>
  );
}

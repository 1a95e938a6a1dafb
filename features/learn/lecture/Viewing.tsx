import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Body } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/lib/format';
import { space } from '@/styles/tokens';
import { DoneMark, LectureCard } from '../LectureCard';
import type { Playback } from '../player/playback';
import { Player } from '../player/Player';
import { SpeedSheet } from '../player/SpeedSheet';
import { usePlayback, usePlaybackState } from '../player/usePlayback';
import { upNext } from '../rules/course';
import type { Lecture } from '../rules/lecture';
import { chaptersOf, readNotes } from '../rules/notes';
import { useAllProgress, useProgress } from '../useProgress';
import { Ending } from './Ending';
import { Notes } from './Notes';

type Props = {
  lecture: Lecture;
  course: Lecture[];
  startAt?: number;
  /** Fetches the lecture again, since the admin may have mended its link. */
  onRetry: () => void;
};

export function Viewing({ lecture, course, startAt, onRetry }: Props) {
  const { t } = useTranslation();
  const playback = usePlayback(lecture, startAt);
  const sections = useMemo(() => readNotes(lecture.notes ?? ''), [lecture.notes]);
  const next = upNext(course, lecture, useAllProgress());
  const [choosingSpeed, setChoosingSpeed] = useState(false);

  // Left in the address, a search result's second would win over the saved position after a reload.
  useEffect(() => {
    if (startAt !== undefined) router.setParams({ at: undefined });
  }, [startAt]);

  return (
    <>
      <Player
        url={lecture.video_url}
        playback={playback}
        chapters={chaptersOf(sections)}
        ending={<Ending topic={lecture.category} next={next} />}
        onSpeed={() => setChoosingSpeed(true)}
        onRetry={() => {
          playback.retry();
          onRetry();
        }}
      />
      <Body>
        <Heading lecture={lecture} playback={playback} />
        {lecture.notes === null && <Notice message={t('learn.notes.notKept')} />}
        {sections.length > 0 && <Notes sections={sections} playback={playback} />}
        {next && (
          <>
            <SectionLabel title={t('learn.upNext')} />
            <LectureCard lecture={next} replace />
          </>
        )}
      </Body>
      {choosingSpeed && <SpeedSheet onClose={() => setChoosingSpeed(false)} />}
    </>
  );
}

function Heading({ lecture, playback }: { lecture: Lecture; playback: Playback }) {
  const { t } = useTranslation();
  const progress = useProgress(lecture.id);
  const resumedAt = usePlaybackState(playback, 'resumedAt');
  const unseekable = usePlaybackState(playback, 'unseekable');
  return (
    <Column gap="md" style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading">
        {lecture.title}
      </Text>
      <Row gap="md" wrap>
        <Button
          small
          variant="plain"
          icon="refresh"
          label={t('learn.player.startOver')}
          onPress={() => playback.playFrom(0)}
        />
        {resumedAt > 0 && (
          <Text variant="detail" color="muted">
            {t('learn.player.resumedAt', { clock: formatClock(resumedAt) })}
          </Text>
        )}
        {progress?.completed && <DoneMark />}
      </Row>
      {unseekable && <Notice tone="warning" message={t('learn.trouble.unseekable')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.md },
});

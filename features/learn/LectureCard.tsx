import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/lib/format';
import { useColors } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { secondsWatched } from './rules/progress';
import type { Hit, Passage } from './rules/search';
import { topicLooks } from './topicLooks';
import { useProgress } from './useProgress';
import { lengthText } from './wording';

type Props = Hit & { /** Opens in place of the lecture on the screen. */ replace?: boolean };

export const LectureCard = memo(function LectureCard({ lecture, passage, replace }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const progress = useProgress(lecture.id);
  const { icon, tone } = topicLooks[lecture.category];
  const found = passage?.();
  const share = secondsWatched(lecture, progress) / lecture.duration_s;
  const facts = `${t(`learn.topics.${lecture.category}`)} · ${lengthText(t, lecture.duration_s)}`;
  const watched = progress?.completed
    ? t('learn.done')
    : share > 0 && t('learn.watched', { percent: Math.round(share * 100) });

  const open = () =>
    router[replace ? 'replace' : 'navigate']({
      pathname: '/lecture/[id]',
      params: { id: lecture.id, ...(found?.start !== undefined && { at: found.start }) },
    });

  return (
    <Card
      testID="lecture"
      aria-label={[lecture.title, facts, watched, found?.line].filter(Boolean).join(', ')}
      onPress={open}
      style={styles.card}
    >
      <Row gap="md">
        <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon name={icon} size={28} color={tone} />
        </View>
        <Column fill gap="xs">
          <Text variant="strong">{lecture.title}</Text>
          <Row spread wrap style={styles.facts}>
            <Text variant="detail" color="muted">
              {facts}
            </Text>
            {progress?.completed && <DoneMark />}
          </Row>
          <ProgressBar share={share} />
        </Column>
      </Row>
      {found && <FoundPassage {...found} />}
    </Card>
  );
});

export function DoneMark() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="checkmark-circle" size={16} color="accent" />
      <Text variant="label" color="accent">
        {t('learn.done')}
      </Text>
    </Row>
  );
}

function FoundPassage({ line, start }: Passage) {
  const { t } = useTranslation();
  return (
    <Card variant="sunken" style={styles.passage}>
      <Text variant="detail" numberOfLines={2}>
        <Text variant="label" color="accent">
          {start === undefined ? t('learn.notes.title') : formatClock(start)}
        </Text>
        {`  ${line}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  tile: { width: 60, height: 60, borderRadius: radius.field, alignItems: 'center', justifyContent: 'center' },
  facts: { rowGap: 0 },
  passage: { paddingVertical: space.sm, borderRadius: radius.sm },
});

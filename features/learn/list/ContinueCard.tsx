import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PlayDisc } from '../PlayDisc';
import type { Lecture } from '../rules/lecture';
import { timeLeftText } from '../wording';

export function ContinueCard({ lecture, position }: { lecture: Lecture; position: number }) {
  const { t } = useTranslation();
  return (
    <Card variant="brand" onPress={() => router.navigate(`/lecture/${lecture.id}`)}>
      <Row gap="lg">
        <Column fill gap="sm">
          <Column gap="xs">
            <Text variant="detail" color="onBrandMuted">
              {t('learn.list.continue')}
            </Text>
            <Text variant="heading" color="onBrand" numberOfLines={3}>
              {lecture.title}
            </Text>
          </Column>
          <ProgressBar share={position / lecture.duration_s} color="onBrand" track="onBrandLine" />
          <Text variant="caption" color="onBrandMuted">
            {timeLeftText(t, lecture.duration_s - position)}
          </Text>
        </Column>
        <PlayDisc icon="play" />
      </Row>
    </Card>
  );
}

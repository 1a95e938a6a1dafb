import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/styles/theme';
import type { Standing } from '../rules/course';
import type { Topic } from '../rules/lecture';
import { topicLooks } from '../topicLooks';
import { standingText } from '../wording';

export function CourseCard({ topic, standing }: { topic: Topic; standing: Standing }) {
  const { t } = useTranslation();
  const { icon, tone } = topicLooks[topic];
  return (
    <Card variant="tint" style={{ backgroundColor: useColors()[`${tone}Tint`] }}>
      <Row gap="md" top>
        <Column fill gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            {t(`learn.topics.${topic}`)}
          </Text>
          <Text variant="detail">{t(`learn.courses.${topic}`)}</Text>
        </Column>
        <Icon name={icon} size={36} color={tone} />
      </Row>
      <ProgressBar share={standing.done / standing.total} color={tone} track="card" />
      <Text variant="label" color={tone}>
        {standingText(t, standing)}
      </Text>
    </Card>
  );
}

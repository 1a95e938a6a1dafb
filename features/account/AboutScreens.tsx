import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Body, Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';

type Topic = { icon: IconName; title: string; text: string };

function TopicsScreen({ title, topics }: { title: string; topics: Topic[] }) {
  return (
    <Screen>
      <TopBar back="/me" title={title} />
      <Body tabIndex={0}>
        {topics.map((topic) => (
          <Card key={topic.title}>
            <Row gap="md">
              <IconCircle name={topic.icon} />
              <Text role="heading" aria-level={2} variant="strong">
                {topic.title}
              </Text>
            </Row>
            <Text color="muted" selectable>
              {topic.text}
            </Text>
          </Card>
        ))}
      </Body>
    </Screen>
  );
}

const privacyTopics = [
  ['profile', 'person-outline'],
  ['scenarios', 'storefront-outline'],
  ['consultations', 'chatbubbles-outline'],
  ['lectures', 'play-circle-outline'],
  ['never', 'eye-off-outline'],
  ['device', 'phone-portrait-outline'],
  ['deletion', 'trash-outline'],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const topics = privacyTopics.map(([name, icon]) => ({
    icon,
    ...t(`account.privacy.${name}`, { returnObjects: true }),
  }));
  return <TopicsScreen title={t('account.privacy.title')} topics={topics} />;
}

const creditTopics = [
  ['photos', 'images-outline'],
  ['type', 'text-outline'],
  ['software', 'code-slash-outline'],
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const topics = creditTopics.map(([name, icon]) => ({
    icon,
    ...t(`account.credits.${name}`, { returnObjects: true }),
  }));
  return <TopicsScreen title={t('account.credits.title')} topics={topics} />;
}

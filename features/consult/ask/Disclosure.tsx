import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** Says what sending the form shares, and what it does not. */
export function Disclosure({ name, scenario }: { name: string; scenario: string | undefined }) {
  const { t } = useTranslation();
  return (
    <Card variant="sunken">
      <Row>
        <Icon name="eye-outline" size={18} color="muted" />
        <Text variant="label">{t('consult.ask.shared.title')}</Text>
      </Row>
      <Text variant="detail" color="muted">
        {scenario
          ? t('consult.ask.shared.withScenario', { name, scenario })
          : t('consult.ask.shared.form', { name })}{' '}
        {t('consult.ask.shared.private')}
      </Text>
    </Card>
  );
}

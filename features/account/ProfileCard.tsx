import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';
import { formatNumber } from '@/lib/format';
import { space } from '@/styles/tokens';
import { useProfile } from './useProfile';

export function ProfileCard({ totals }: { totals: { label: string; count: number }[] }) {
  const { t } = useTranslation();
  const { email } = useMember();
  const profile = useProfile();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconCircle name="person" size={56} />
        <Row fill wrap spread>
          <Column style={styles.identity}>
            <Text variant="heading">{profile.display_name}</Text>
            <Text variant="detail" color="muted">
              {email}
            </Text>
          </Column>
          <Row wrap gap="xs" style={styles.identity}>
            <Badge label={t(`account.roles.${profile.role}`)} />
            {profile.awaitsAdvisorRole && <Badge tone="warning" label={t('account.advisorRequested')} />}
          </Row>
        </Row>
      </Row>
      <Divider />
      <Row wrap style={styles.totals}>
        {totals.map(({ label, count }) => (
          <Column key={label} accessible role="group" aria-label={`${label}: ${count}`}>
            <Text variant="caption" color="muted" align="center">
              {label}
            </Text>
            <Text variant="heading" align="center" tabular>
              {formatNumber(count)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  totals: { justifyContent: 'space-around' },
  identity: { maxWidth: '100%' },
});

import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useTextScale';
import type { Summary } from '../rules/consultation';
import { isRefused, isWaiting } from '../rules/outgoing';
import { StatusBadge } from '../StatusBadge';
import { useDevice } from '../useDevice';
import { standingText } from '../wording';

type Props = { summary: Summary; now: number };

export const ConsultationCard = memo(function ConsultationCard({ summary, now }: Props) {
  const { t, i18n } = useTranslation();
  const { userId } = useDevice();
  const large = useLargeText();
  const { id, region, site_type, status, unread, last_sender_id, last_number } = summary;
  const text = summary.last_text.replace(/\s+/g, ' ');

  return (
    <Card testID="consultation" onPress={() => router.push(`/consultation/${id}`)} style={styles.card}>
      <Row spread top wrap={large}>
        <Text variant="strong">{`${region} · ${t(`consult.siteTypes.${site_type}`)}`}</Text>
        <StatusBadge status={status} />
      </Row>
      <Text color={unread ? 'text' : 'muted'} numberOfLines={2}>
        {last_sender_id === userId && last_number > 0 ? t('consult.list.yours', { text }) : text}
      </Text>
      <Row spread wrap>
        <Text variant="caption" color="muted">
          {standingText(i18n, summary, userId, now)}
        </Text>
        <Row gap="xs">
          <UnsentBadge id={id} />
          {unread > 0 && (
            <Badge tone="brand" label={t('consult.list.unread', { number: unread > 99 ? '99+' : unread })} />
          )}
        </Row>
      </Row>
    </Card>
  );
});

function UnsentBadge({ id }: { id: string }) {
  const { t } = useTranslation();
  const { outbox, drafts } = useDevice();
  const queued = Object.values(useStore(outbox.store)).filter(
    ({ consultation_id }) => consultation_id === id,
  );
  const drafted = useStore(drafts.store, (texts) => Boolean(texts[id]?.trim()));
  if (queued.some(isRefused)) return <Badge tone="danger" label={t('consult.list.notSent')} />;
  if (queued.some(isWaiting)) return <Badge tone="warning" label={t('consult.outgoing.sending')} />;
  return drafted ? <Badge tone="neutral" label={t('consult.list.draft')} /> : null;
}

const styles = StyleSheet.create({ card: { gap: 6 } });

import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { calculateProfit, namedFiguresSchema } from '@/features/rent';
import { useMember } from '@/hooks/useMember';
import { formatWon } from '@/lib/format';
import { space } from '@/styles/tokens';
import type { Thread } from '../rules/consultation';
import { ScenarioTile } from '../ScenarioTile';
import { dateText, senderName, siteText } from '../wording';

export function QuestionCard({ thread, onLeave }: { thread: Thread; onLeave?: () => void }) {
  const { t, i18n } = useTranslation();
  const { id: userId } = useMember();
  const [now] = useState(Date.now);
  const mine = thread.user_id === userId;
  const date = dateText(i18n, thread.created_at, now);
  const scenario = namedFiguresSchema.safeParse(thread.scenario).data;
  return (
    <Card style={styles.card}>
      <SectionLabel
        title={t(mine ? 'consult.thread.yourQuestion' : 'consult.ask.question')}
        detail={mine ? date : `${senderName(t, thread, thread.user_id, userId)} · ${date}`}
      />
      <Text selectable>{thread.question}</Text>
      <Text variant="detail" color="muted">
        {siteText(t, thread)}
      </Text>
      {scenario && (
        <ScenarioTile
          variant="sunken"
          name={scenario.name}
          detail={t('consult.scenario.asSent', { net: formatWon(calculateProfit(scenario).net) })}
          onPress={() => {
            onLeave?.();
            router.push(`/consultation/${thread.id}/figures`);
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.md } });

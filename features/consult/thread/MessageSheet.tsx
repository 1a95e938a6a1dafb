import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/useCopyText';
import type { Message } from '../rules/consultation';
import { clockText, dayHeading } from '../wording';

type Props = { message: Message; sender: string; now: number; onClose: () => void };

export function MessageSheet({ message: { body, created_at }, sender, now, onClose }: Props) {
  const { t, i18n } = useTranslation();
  const copy = useCopyText();
  return (
    <Sheet title={sender} onClose={onClose}>
      <Card>
        <Text numberOfLines={6}>{body}</Text>
        <Text variant="caption" color="muted">
          {`${dayHeading(i18n, created_at, now)} · ${clockText(i18n, created_at)}`}
        </Text>
      </Card>
      <Button icon="copy-outline" label={t('consult.thread.copy')} onPress={() => copy(body).then(onClose)} />
    </Sheet>
  );
}

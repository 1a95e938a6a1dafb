import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { NextPhoto } from './rules/job';
import { useJob } from './useJob';
import { traysText } from './wording';

type Props = { onChoose: (next: NextPhoto) => void; onClose: () => void };

/** Asks what becomes of a total of several trays when another photo is taken. */
export function NextPhotoSheet({ onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { trays, shown } = useJob((job) => job);
  const choices = [
    { next: 'retake', icon: 'camera-reverse-outline', number: shown + 1 },
    { next: 'add', icon: 'add', number: trays.length + 1 },
    { next: 'new', icon: 'refresh', number: 1 },
  ] as const;
  return (
    <Sheet title={t('count.next.title')} onClose={onClose}>
      <Text color="muted">{t('count.next.soFar', { trays: trays.length, amount: traysText(t, trays) })}</Text>
      <ListGroup>
        {choices.map(({ next, icon, number }) => (
          <ListRow
            key={next}
            icon={icon}
            label={t(`count.next.${next}`, { number })}
            onPress={() => {
              onClose();
              onChoose(next);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

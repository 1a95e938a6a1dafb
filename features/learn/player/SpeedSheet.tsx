import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { speeds, useSpeed } from './useSpeed';

export function SpeedSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [speed, setSpeed] = useSpeed();
  return (
    <ChoiceSheet
      label={t('learn.player.speed')}
      options={speeds.map((value) => ({ value, label: `${value}×` }))}
      value={speed}
      onChange={setSpeed}
      onClose={onClose}
    />
  );
}

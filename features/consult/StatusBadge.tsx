import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/styles/tokens';
import type { Status } from './rules/consultation';

const tones: Record<Status, Tone> = {
  open: 'warning',
  assigned: 'info',
  answered: 'accent',
  closed: 'neutral',
};

export function StatusBadge({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Badge tone={tones[status]} label={t(`consult.status.${status}`)} />;
}

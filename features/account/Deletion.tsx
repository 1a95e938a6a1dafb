import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/lib/dates';
import { deletionDue } from './profile';
import { useProfileChange } from './useProfile';

function useDeletionDates(requestedAt: string) {
  const { t, i18n } = useTranslation();
  const day = (time: string | number) => formatDate(time, t('common.datePattern'), i18n.language);
  return { requested: day(requestedAt), due: day(deletionDue(requestedAt)) };
}

export function DeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const change = useProfileChange();
  // The server replaces this with its own time.
  const [now] = useState(() => new Date().toISOString());
  return (
    <ConfirmSheet
      title={t('account.deletion.title')}
      message={t('account.deletion.message', useDeletionDates(now))}
      confirmLabel={t('account.deletion.confirm')}
      busy={change.isPending}
      onConfirm={() => change.mutate({ deletion_requested_at: now }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {change.isError && <Notice tone="danger" message={t('account.notSaved')} />}
    </ConfirmSheet>
  );
}

export function DeletionNotice({ requestedAt }: { requestedAt: string }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="time"
      message={t('account.deletion.requested', useDeletionDates(requestedAt))}
    />
  );
}

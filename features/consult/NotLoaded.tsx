import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOnline } from '@/hooks/useOnline';
import type { Refresh } from './useRefresh';

/** Stands in for what the device has never loaded: it is on its way, out of reach, or failed. */
export function NotLoaded({ refresh }: { refresh: Refresh }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (online && !refresh.isError) return <Skeleton />;
  const cause = online ? 'failed' : 'offline';
  return (
    <EmptyState
      icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="warning"
      title={t(`consult.${cause}.title`)}
      message={t(`consult.${cause}.message`)}
    >
      {online && (
        <Button
          variant="outline"
          label={t('common.retry')}
          onPress={refresh.refetch}
          busy={refresh.isFetching}
        />
      )}
    </EmptyState>
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Catalogue } from './useCatalogue';

/** Stands in for lectures that have not reached this device yet. */
export function CatalogueWait({ catalogue: { fetchStatus, isError, refetch } }: { catalogue: Catalogue }) {
  const { t } = useTranslation();
  const offline = fetchStatus === 'paused';
  if (!offline && (!isError || fetchStatus === 'fetching')) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t(offline ? 'learn.trouble.offline.title' : 'learn.list.failed')}
      message={t(offline ? 'learn.list.offlineHint' : 'learn.list.failedHint')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={refetch} />
    </EmptyState>
  );
}

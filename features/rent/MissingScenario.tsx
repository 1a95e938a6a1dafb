import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Body, Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { TopBar } from '@/components/ui/TopBar';
import { useScenarioDownload } from './useScenarios';

/** For a link to a scenario that this device does not have, or not yet. */
export function MissingScenario() {
  const { t } = useTranslation();
  const { isFetching } = useScenarioDownload();
  return (
    <Screen>
      <TopBar back="/" title={t('rent.missing.screen')} />
      <Body>
        {isFetching ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="storefront-outline"
            tone="neutral"
            title={t('rent.missing.title')}
            message={t('rent.missing.message')}
          />
        )}
      </Body>
    </Screen>
  );
}

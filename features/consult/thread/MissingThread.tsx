import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Body, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { NotLoaded } from '../NotLoaded';
import type { useThread } from '../useThread';
import { Unsent } from './Unsent';

export function MissingThread({ id, load }: { id: string; load: ReturnType<typeof useThread> }) {
  const { t } = useTranslation();
  const gone = load.thread === null;
  return (
    <Screen>
      <TopBar back="/consult" title={t('consult.thread.title')} />
      <Body>
        {gone ? (
          <EmptyState
            icon="chatbubbles-outline"
            tone="neutral"
            title={t('consult.gone.title')}
            message={t('consult.gone.message')}
          />
        ) : (
          <NotLoaded refresh={load.refresh} />
        )}
        <Unsent id={id} delivered={[]} ended={gone ? 'gone' : undefined} />
      </Body>
    </Screen>
  );
}

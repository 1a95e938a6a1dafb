import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Body, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

export function CountScreen() {
  const { t } = useTranslation();
  return (
    <Screen tab>
      <TopBar title={t('shell.tabs.count')} />
      <Body>
        <EmptyState icon="scan-outline" title={t('count.empty')} />
      </Body>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Body, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

export function ConsultScreen() {
  const { t } = useTranslation();
  return (
    <Screen tab>
      <TopBar title={t('shell.tabs.consult')} />
      <Body>
        <EmptyState icon="chatbubbles-outline" title={t('consult.empty')} />
      </Body>
    </Screen>
  );
}

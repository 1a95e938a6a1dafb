import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Body, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

export function LearnScreen() {
  const { t } = useTranslation();
  return (
    <Screen tab>
      <TopBar title={t('shell.tabs.learn')} />
      <Body>
        <EmptyState icon="play-circle-outline" title={t('learn.empty')} />
      </Body>
    </Screen>
  );
}

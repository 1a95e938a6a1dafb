import { useTranslation } from 'react-i18next';
import { Body, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { AccountMenu, ProfileCard } from '@/features/account';
import { useConsultationCount } from '@/features/consult';
import { useLecturesDone } from '@/features/learn';
import { useScenarios } from '@/features/rent';

export function MeScreen() {
  const { t } = useTranslation();
  const totals = [
    { label: t('shell.totals.lectures'), count: useLecturesDone() },
    { label: t('shell.totals.scenarios'), count: useScenarios().length },
    { label: t('shell.totals.consultations'), count: useConsultationCount() },
  ];
  return (
    <Screen tab>
      <TopBar title={t('shell.tabs.me')} />
      <Body>
        <ProfileCard totals={totals} />
        <AccountMenu />
      </Body>
    </Screen>
  );
}

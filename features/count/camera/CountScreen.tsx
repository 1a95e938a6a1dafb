import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { formatNumber } from '@/lib/format';
import { PaletteContext } from '@/styles/theme';
import { dark } from '@/styles/tokens';
import { tookEffort } from '../rules/job';
import { TargetSheet } from '../TargetSheet';
import { useJob } from '../useJob';
import { CameraPane } from './CameraPane';
import { JobBar } from './JobBar';

export function CountScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  useUnloadWarning(useJob(tookEffort));

  return (
    <PaletteContext value={dark}>
      {focused && <StatusBar style="light" />}
      <Screen tab>
        <TopBar title={t('shell.tabs.count')}>
          <TargetButton />
        </TopBar>
        <JobBar />
        <CameraPane focused={focused} />
      </Screen>
    </PaletteContext>
  );
}

function TargetButton() {
  const { t } = useTranslation();
  const target = useJob((job) => job.target);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        small
        icon={target ? 'flag' : 'flag-outline'}
        label={target ? t('count.target.current', { target: formatNumber(target) }) : t('count.target.set')}
        onPress={() => setOpen(true)}
      />
      {open && <TargetSheet onClose={() => setOpen(false)} />}
    </>
  );
}

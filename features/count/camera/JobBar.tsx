import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Pinned } from '@/components/ui/Screen';
import { reopen, type Job } from '../rules/job';
import { useJob, useSetJob } from '../useJob';
import { traysText } from '../wording';

function describe(t: TFunction, { trays, shown, next }: Job) {
  const amount = traysText(t, trays);
  if (next === 'add') return t('count.camera.adding', { number: trays.length + 1, amount });
  if (next === 'retake') return t('count.camera.retaking', { number: shown + 1, trays: trays.length });
  return t('count.camera.last', { amount });
}

/** Says what the next photo will be, and leads back to the count so far. */
export function JobBar() {
  const { t } = useTranslation();
  const job = useJob((all) => all);
  const setJob = useSetJob();
  if (job.trays.length === 0) return null;

  const continuing = job.next === 'add' || job.next === 'retake';
  const view = () => {
    setJob(reopen);
    router.navigate('/count-result');
  };
  return (
    <Pinned>
      <Notice
        tone={continuing ? 'accent' : 'neutral'}
        icon={continuing ? 'layers' : 'time-outline'}
        message={describe(t, job)}
        action={{ label: t('count.view'), onPress: view }}
      />
    </Pinned>
  );
}

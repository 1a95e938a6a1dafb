import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { crowdedAbove } from '../rules/totals';
import { acceptOffer, isCrowded, isUncertain, offers, type Tray } from '../rules/tray';
import { closeUp, wholePhoto } from '../rules/viewport';
import { useChangeTray, useJob, useSetJob } from '../useJob';
import type { Viewer } from '../viewer/useViewport';

type Props = { tray: Tray; viewer: Viewer };

/** Every reason not to take the count as it stands, each with what to do about it. */
export function Findings({ tray, viewer }: Props) {
  const { t } = useTranslation();
  const change = useChangeTray();
  return (
    <>
      {tray.found === 0 && <Notice tone="warning" icon="search" message={t('count.findings.none')} />}
      {isCrowded(tray) && (
        <Notice tone="warning" message={t('count.findings.crowded', { max: crowdedAbove })} />
      )}
      {tray.warnings.map((warning) => (
        <Notice key={warning} tone="warning" icon="camera" message={t(`count.warnings.${warning}`)} />
      ))}
      {offers(tray).map(({ kind, count }) => (
        <Notice
          key={kind}
          tone="violet"
          icon="swap-horizontal"
          message={t(`count.offers.${kind}`, { count })}
          action={{
            label: t(`count.offers.accept.${kind}`, { count }),
            onPress: () => change((now) => acceptOffer(now, kind)),
          }}
        />
      ))}
      {tray.doubts.length > 0 && <Doubts tray={tray} viewer={viewer} />}
      <OtherTrays />
      {tray.unplaced.length > 0 && (
        <Notice tone="neutral" message={t('count.findings.unplaced', { count: tray.unplaced.length })} />
      )}
    </>
  );
}

/** Leads through the doubtful spots one by one, and back to the whole photo. */
function Doubts({ tray: { doubts, doubtsChecked }, viewer }: Props) {
  const { t } = useTranslation();
  const change = useChangeTray();
  const [shown, setShown] = useState(0);
  const count = doubts.length;

  function advance() {
    const doubt = doubts[shown];
    setShown(doubt ? shown + 1 : 0);
    viewer.glide((stage) => (doubt ? closeUp(stage, doubt) : wholePhoto(stage.photo)));
    if (!doubt) change((tray) => ({ ...tray, doubtsChecked: true }));
  }

  const state = shown ? 'showing' : doubtsChecked ? 'checked' : 'open';
  return (
    <Notice
      tone={state === 'checked' ? 'neutral' : 'warning'}
      icon={state === 'checked' ? 'checkmark-circle' : undefined}
      message={t(`count.doubts.${state}`, { count, number: shown })}
      action={{
        label: t(shown === 0 ? 'count.doubts.show' : shown < count ? 'common.next' : 'common.done'),
        onPress: advance,
      }}
    />
  );
}

/** A total is no surer than its least sure tray. */
function OtherTrays() {
  const { t } = useTranslation();
  const setJob = useSetJob();
  const index = useJob((job) => job.trays.findIndex((tray, at) => at !== job.shown && isUncertain(tray)));
  if (index < 0) return null;
  return (
    <Notice
      tone="warning"
      icon="layers"
      message={t('count.trays.uncertain', { number: index + 1 })}
      action={{ label: t('count.view'), onPress: () => setJob({ shown: index }) }}
    />
  );
}

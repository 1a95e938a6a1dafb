import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pinned } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { usePreference } from '@/hooks/usePreference';
import { COUNT_MODES, DEFAULT_COUNT_MODE } from '@/supabase/functions/count-pills/contract';
import { NextPhotoSheet } from '../NextPhotoSheet';
import { CameraDenied, CameraFailed } from './CameraTrouble';
import { Preview, type Lens } from './Preview';
import { ShutterRow } from './ShutterRow';
import { useCameraAccess } from './useCameraAccess';
import { useShoot } from './useShoot';
import { Viewfinder } from './Viewfinder';

/** The live picture and its controls while the tab is in front, or why there is no picture. */
export function CameraPane({ focused }: { focused: boolean }) {
  const { t } = useTranslation();
  const { access, askAgain } = useCameraAccess(focused);
  const [mode, setMode] = usePreference('count-mode', [DEFAULT_COUNT_MODE, ...COUNT_MODES]);
  const [lens, setLens] = useState<Lens>();
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);
  const { shoot, busy, question } = useShoot(lens, mode);
  // Each visit to the tab tries afresh.
  if (failed && !focused) setFailed(false);
  const trouble = access === 'denied' ? access : failed && 'failed';

  return (
    <>
      {trouble === 'denied' && <CameraDenied onAskAgain={askAgain} onGallery={() => shoot('gallery')} />}
      {trouble === 'failed' && (
        <CameraFailed onRetry={() => setFailed(false)} onGallery={() => shoot('gallery')} />
      )}
      {!trouble && (
        <Viewfinder focused={focused}>
          <Preview
            on={focused && access === 'granted'}
            // Only a running camera can light its torch.
            torch={torch && Boolean(lens)}
            onLens={setLens}
            onFail={() => setFailed(true)}
          />
        </Viewfinder>
      )}
      <Pinned bottom>
        <Segmented
          label={t('count.modes.label')}
          options={COUNT_MODES.map((value) => ({ value, label: t(`count.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {!trouble && <ShutterRow lens={lens} busy={busy} onShoot={shoot} torch={torch} onTorch={setTorch} />}
      </Pinned>
      {question && <NextPhotoSheet {...question} />}
    </>
  );
}

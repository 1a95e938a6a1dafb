import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TopBar } from '@/components/ui/TopBar';
import { useCramped } from '@/hooks/useCramped';
import { space } from '@/styles/tokens';
import type { PillKind } from '@/supabase/functions/count-pills/contract';
import type { Point } from '../rules/layout';
import { tap, undo, type Tray } from '../rules/tray';
import { useChangeTray } from '../useJob';
import { PhotoViewer } from '../viewer/PhotoViewer';
import { useViewport } from '../viewer/useViewport';
import { amountsIn } from '../wording';
import { CorrectSheet } from './CorrectSheet';
import { Findings } from './Findings';
import { Headline } from './Headline';
import { KindTiles } from './KindTiles';
import { NextSteps } from './NextSteps';
import { TapHelp } from './TapHelp';
import { TraySwitcher } from './TraySwitcher';

export function TrayResult({ tray }: { tray: Tray }) {
  const { t } = useTranslation();
  const change = useChangeTray();
  const viewer = useViewport(tray.photo);
  const cramped = useCramped();
  const [bare, setBare] = useState(false);
  const [correcting, setCorrecting] = useState(false);
  const [chosenKind, chooseKind] = useState<PillKind>();
  const kind = chosenKind ?? (amountsIn([tray]).main.unit === 'capsules' ? 'capsule' : 'whole');
  // Nothing changes unseen: while the markers are hidden, a tap only brings them back.
  const onTap = (point: Point) => (bare ? setBare(false) : change((now) => tap(now, point, kind)));
  const tiles = <KindTiles chosen={kind} onChoose={chooseKind} />;

  return (
    <>
      <TopBar back="/count" title={t('count.result.title')}>
        <IconButton
          icon="arrow-undo-outline"
          label={t('common.undo')}
          disabled={tray.history.length === 0}
          onPress={() => change(undo)}
        />
        <IconButton
          icon="create-outline"
          label={t('count.correct.title')}
          onPress={() => setCorrecting(true)}
        />
        <IconButton
          icon={bare ? 'eye-off-outline' : 'eye-outline'}
          variant={bare ? 'primary' : 'filled'}
          label={t(bare ? 'count.result.showMarkers' : 'count.result.hideMarkers')}
          onPress={() => setBare(!bare)}
        />
      </TopBar>
      <PhotoViewer
        tray={tray}
        viewer={viewer}
        bare={bare}
        onTap={onTap}
        onActivate={() => setCorrecting(true)}
      />
      <TraySwitcher tray={tray} />
      <Panel>
        <Headline />
        {/* Where not everything fits, the reasons to doubt the count must not be what is out of sight. */}
        {!cramped && tiles}
        <Findings tray={tray} viewer={viewer} />
        {cramped && tiles}
        <TapHelp kind={kind} bare={bare} viewer={viewer} />
      </Panel>
      <NextSteps />
      {correcting && <CorrectSheet tray={tray} onClose={() => setCorrecting(false)} />}
    </>
  );
}

/** Keeps its height when a notice goes, so that the photo does not move under the next tap. */
function Panel({ children }: { children: ReactNode }) {
  const [tallest, setTallest] = useState(0);
  return (
    <ScrollView
      onContentSizeChange={(_, height) => setTallest(Math.max(tallest, Math.floor(height)))}
      persistentScrollbar
      style={styles.panel}
      contentContainerStyle={[styles.content, { minHeight: tallest }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.sm },
});

import type { VideoView } from 'expo-video';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { showToast } from '@/store/toast';
import { PaletteContext } from '@/styles/theme';
import { dark, size } from '@/styles/tokens';
import type { Chapter } from '../rules/notes';
import { Controls } from './Controls';
import type { Playback } from './playback';
import { TroublePanel } from './TroublePanel';
import { usePlaybackState } from './usePlayback';
import { Video } from './Video';

type Props = {
  url: string;
  playback: Playback;
  chapters: Chapter[];
  /** Covers the player once the video has ended. */
  ending: ReactNode;
  onSpeed: () => void;
  onRetry: () => void;
};

/**
 * The video with its controls, dark in both themes. The controls stand under the picture: they never hide
 * a slide, and when a patient walks in, Pause is one tap.
 */
export function Player({ url, playback, chapters, ending, onSpeed, onRetry }: Props) {
  const { t } = useTranslation();
  const view = useRef<VideoView>(null);
  const phase = usePlaybackState(playback, 'phase');
  const attempt = usePlaybackState(playback, 'attempt');
  const window = useWindowDimensions();
  const height = Math.round(
    Math.min((Math.min(window.width, size.readableWidth) * 9) / 16, window.height * 0.42),
  );
  const covered = phase === 'ended' || phase === 'failed';

  const enterFullScreen = () =>
    view.current
      ?.enterFullscreen()
      .catch(() => showToast({ tone: 'danger', message: t('learn.player.noFullScreen') }));

  return (
    <PaletteContext value={dark}>
      <View style={styles.player}>
        <View aria-hidden style={{ height }}>
          <Video key={`${attempt} ${url}`} url={url} playback={playback} viewRef={view} />
          <View
            style={[styles.overPicture, phase === 'loading' && styles.cover]}
            onStartShouldSetResponder={() => true}
            onResponderRelease={playback.toggle}
          >
            {(phase === 'loading' || phase === 'buffering') && (
              <ActivityIndicator size="large" color={dark.bright} />
            )}
          </View>
        </View>
        <View style={styles.controls}>
          {!covered && (
            <Controls
              playback={playback}
              chapters={chapters}
              onSpeed={onSpeed}
              onFullScreen={enterFullScreen}
            />
          )}
        </View>
        {covered && (
          <View style={styles.cover}>{phase === 'ended' ? ending : <TroublePanel onRetry={onRetry} />}</View>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: dark.card },
  overPicture: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  controls: { height: 104 },
  cover: { position: 'absolute', inset: 0, backgroundColor: dark.card },
});

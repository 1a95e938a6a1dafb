import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import type { Playback } from './playback';
import { startPlaying } from './startPlaying';
import { speeds, useSpeed } from './useSpeed';

type Props = { url: string; playback: Playback; viewRef: RefObject<VideoView | null> };

const fullscreenOptions = { enable: true, orientation: 'landscape', autoExitOnRotate: true } as const;

/** The picture and its player. Full screen has the system's own controls. */
export function Video({ url, playback, viewRef }: Props) {
  const player = useVideoPlayer(url);
  const [fullScreen, setFullScreen] = useState(false);
  const [speed, setSpeed] = useSpeed();

  // A layout effect is undone before `useVideoPlayer` releases the player.
  useLayoutEffect(
    () => playback.attach(player, () => startPlaying(player, viewRef.current)),
    [playback, player, viewRef],
  );

  useEffect(() => playback.setSpeed(Number(speed)), [playback, speed]);
  useEventListener(player, 'playbackRateChange', ({ playbackRate }) => {
    const chosen = speeds.find((option) => Number(option) === playbackRate);
    if (fullScreen && chosen) setSpeed(chosen);
  });

  // "Up next" and Retry are on the screen underneath.
  useEffect(() => {
    if (!fullScreen) return;
    return playback.store.subscribe(({ phase }, before) => {
      if (phase !== before.phase && (phase === 'ended' || phase === 'failed'))
        void viewRef.current?.exitFullscreen();
    });
  }, [playback, fullScreen, viewRef]);

  return (
    <VideoView
      ref={viewRef}
      player={player}
      contentFit="contain"
      playsInline
      nativeControls={fullScreen}
      allowsVideoFrameAnalysis={false}
      fullscreenOptions={fullscreenOptions}
      onFullscreenEnter={() => setFullScreen(true)}
      onFullscreenExit={() => setFullScreen(false)}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});

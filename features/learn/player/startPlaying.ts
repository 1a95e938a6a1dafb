import type { VideoPlayer, VideoView } from 'expo-video';
import { Platform } from 'react-native';

export function startPlaying(player: VideoPlayer, view: VideoView | null) {
  if (Platform.OS !== 'web') return player.play();
  // A browser may refuse to start without a tap, which `player.play` would leave as an uncaught error.
  // The video then stays paused, with Play on offer.
  const element: HTMLVideoElement | undefined = view?.nativeRef.current;
  element?.play().catch(() => undefined);
}

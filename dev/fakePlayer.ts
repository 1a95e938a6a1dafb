import { EventEmitter } from 'node:events';
import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';

export type FakePlayer = ReturnType<typeof fakePlayer>;

/**
 * Stands in for expo-video's player, with its traps: a seek before loading is dropped, setting the rate
 * starts playback as on iOS, and any use after the release throws.
 */
export function fakePlayer({ duration = 360, seekable = true } = {}) {
  const events = new EventEmitter();
  const now = { time: 0, rate: 1, playing: false, status: 'loading' as VideoPlayerStatus };
  function setPlaying(isPlaying: boolean) {
    if (now.playing === isPlaying) return;
    now.playing = isPlaying;
    events.emit('playingChange', { isPlaying });
  }
  const report = (currentTime: number) => void events.emit('timeUpdate', { currentTime });

  const { proxy, revoke } = Proxy.revocable(
    {
      duration,
      get status() {
        return now.status;
      },
      set currentTime(time: number) {
        if (seekable && now.status === 'readyToPlay') now.time = time;
      },
      set playbackRate(rate: number) {
        now.rate = rate;
        setPlaying(true);
      },
      play: () => setPlaying(true),
      pause: () => setPlaying(false),
      addListener(name: string, listener: () => void) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
    },
    {},
  );

  return {
    player: proxy as unknown as VideoPlayer,
    now,
    report,
    release: revoke,
    become(status: VideoPlayerStatus) {
      now.status = status;
      events.emit('statusChange', { status });
    },
    /** Lets seconds pass. `advanceClock` moves the test's fake timers along. */
    run(seconds: number, advanceClock: (ms: number) => unknown) {
      for (let quarter = 0; quarter < seconds * 4; quarter++) {
        advanceClock(250);
        if (now.playing && now.status === 'readyToPlay')
          now.time = Math.min(duration, now.time + now.rate / 4);
        report(now.time);
        if (now.playing && now.time === duration) events.emit('playToEnd');
      }
    },
  };
}

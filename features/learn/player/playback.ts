import { focusManager } from '@tanstack/react-query';
import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore } from 'zustand/vanilla';
import { isAtEnd } from '../rules/progress';
import { watchSeek } from './watchSeek';

export type PlaybackState = {
  /** `loading` lasts until the video is ready and has been sent to `position`. */
  phase: 'loading' | 'ready' | 'buffering' | 'ended' | 'failed';
  playing: boolean;
  /** Whole seconds: what the player last reported, or where it has been sent. */
  position: number;
  duration: number;
  /** The saved position that this viewing took up, until the user goes elsewhere. */
  resumedAt: number;
  /** The video's host ignores seeks. */
  unseekable: boolean;
  /** Counts retries. Each one gets a new player. */
  attempt: number;
};

type Options = {
  /** The saved position. */
  resumeAt: number;
  /** A position that the user asked for instead. */
  startAt?: number;
  /** The catalogue's length, which stands until the video tells its own. */
  duration: number;
  onSave: (position: number, finished: boolean) => void;
};

const saveEveryMs = 10_000;
const reportEverySeconds = 0.25;

export type Playback = ReturnType<typeof createPlayback>;

/**
 * One viewing of a lecture. It holds the position itself, so that a seek can wait for the video, a retry
 * can go on with a new player, and a save never has to ask a player that may be gone.
 */
export function createPlayback({ resumeAt, startAt, duration, onSave }: Options) {
  const store = createStore<PlaybackState>(() => ({
    phase: 'loading',
    playing: false,
    position: startAt ?? resumeAt,
    duration,
    resumedAt: startAt === undefined ? resumeAt : 0,
    unseekable: false,
    attempt: 0,
  }));
  const { getState: state, setState: set } = store;

  let video: { player: VideoPlayer; play: () => void; loaded: boolean } | undefined;
  let pendingSeek: ReturnType<typeof watchSeek> | undefined;
  let saved = { position: resumeAt, time: Date.now() };
  let speed = 1;
  let mayStart = false;
  /** Until a first seek has landed, a save would overwrite the real position. */
  let maySave = false;
  /** The user has chosen a position, or watched long enough to have one saved. */
  let settled = startAt !== undefined;

  const isLive = () => state().phase !== 'loading' && state().phase !== 'failed';

  function save() {
    const { position, duration, unseekable } = state();
    if (!maySave || position === saved.position || (unseekable && position < saved.position)) return;
    saved = { position, time: Date.now() };
    settled = true;
    onSave(position, isAtEnd(position, duration));
  }

  function moveTo(seconds: number) {
    const position = Math.floor(Math.max(0, Math.min(seconds, state().duration)));
    set({ position });
    if (!video || !isLive()) return;
    if (state().phase === 'ended') set({ phase: 'ready' });
    pendingSeek = watchSeek(position);
    video.player.currentTime = position;
  }

  function play() {
    video?.play();
  }

  function pause() {
    video?.player.pause();
    save();
  }

  function fail() {
    set({ phase: 'failed', playing: false });
    pause();
  }

  function startIfReady() {
    if (!video?.loaded || !mayStart || state().phase !== 'loading') return;
    const measured = video.player.duration;
    set({
      phase: 'ready',
      duration: Number.isFinite(measured) && measured >= 1 ? Math.floor(measured) : duration,
    });
    // The admin may have put a shorter video in its place.
    if (state().position >= state().duration) set({ position: 0, resumedAt: 0 });
    saved.time = Date.now();
    moveTo(state().position);
    // A phone that was put away while the video loaded stays silent.
    if (focusManager.isFocused()) play();
  }

  function onStatus(status: VideoPlayerStatus) {
    if (status === 'error') return fail();
    if (status === 'loading' && state().phase === 'ready') set({ phase: 'buffering' });
    if (status !== 'readyToPlay' || !video) return;
    if (state().phase === 'buffering') set({ phase: 'ready' });
    video.loaded = true;
    startIfReady();
  }

  function onTime(seconds: number) {
    if (!isLive() || state().phase === 'ended') return;
    const seek = pendingSeek?.(seconds);
    // A player that has lost its video reports 0.
    if (seek === 'waiting' || (!seek && !seconds)) return;
    pendingSeek = undefined;
    maySave = true;
    if (seek === 'ignored') set({ unseekable: true, resumedAt: 0 });

    // A seek can land a frame short of its second.
    const position = Math.floor(seconds + 0.05);
    if (position !== state().position) set({ position });
    const justFinished = isAtEnd(position, state().duration) && !isAtEnd(saved.position, state().duration);
    // The player's reports drive this, because Android stops timers in full screen.
    if (justFinished || Math.abs(Date.now() - saved.time) >= saveEveryMs) save();
  }

  function onPlaying(playing: boolean) {
    set({ playing });
    if (!playing) return save();
    // The system's own controls, such as a headset's, can start it again.
    if (state().phase === 'ended') set({ phase: 'ready' });
    applySpeed();
  }

  function onEnd() {
    if (!isLive()) return;
    pendingSeek = undefined;
    maySave = true;
    set({ phase: 'ended', position: state().duration });
    pause();
  }

  function applySpeed() {
    // On iOS, setting the rate would start a paused video.
    if (video && state().playing) video.player.playbackRate = speed;
  }

  function seek(seconds: number) {
    if (state().unseekable && seconds > 0) return;
    settled = true;
    set({ resumedAt: 0 });
    moveTo(seconds);
  }

  return {
    store,
    save,
    pause,
    fail,
    seek,
    skip: (seconds: number) => seek(state().position + seconds),
    toggle: () => (state().playing ? pause() : play()),
    retry: () => set({ phase: 'loading', attempt: state().attempt + 1 }),

    playFrom(seconds: number) {
      seek(seconds);
      if (isLive()) play();
    },

    setSpeed(rate: number) {
      speed = rate;
      applySpeed();
    },

    /** Lets the video start once it has loaded. */
    allowStart() {
      mayStart = true;
      startIfReady();
    },

    /** Takes up a position that another device saved, unless that would interrupt the user. */
    follow(position: number) {
      if (settled && (state().playing || state().phase !== 'ready')) return;
      saved = { position, time: Date.now() };
      set({ resumedAt: position });
      moveTo(position);
    },

    /** Drives a player until the returned function is called, which must be before its release. */
    attach(player: VideoPlayer, startPlaying: () => void) {
      video = { player, play: startPlaying, loaded: false };
      set({ phase: 'loading', playing: false });
      player.preservesPitch = true;
      player.timeUpdateEventInterval = reportEverySeconds;
      const listeners = [
        player.addListener('statusChange', ({ status }) => onStatus(status)),
        player.addListener('timeUpdate', ({ currentTime }) => onTime(currentTime)),
        player.addListener('playingChange', ({ isPlaying }) => onPlaying(isPlaying)),
        player.addListener('playToEnd', onEnd),
      ];
      onStatus(player.status);

      return () => {
        listeners.forEach((listener) => listener.remove());
        pause();
        // In a browser nothing releases the player, so its clock would run on.
        player.timeUpdateEventInterval = 0;
        video = undefined;
      };
    },
  };
}

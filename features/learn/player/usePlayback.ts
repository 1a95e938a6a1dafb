import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { stored, useCollection } from '@/hooks/useCollection';
import { useMember } from '@/hooks/useMember';
import { useOnline } from '@/hooks/useOnline';
import type { Lecture } from '../rules/lecture';
import { progressCollection, resumePosition } from '../rules/progress';
import { saveProgress } from '../sync';
import { useProgressDownload } from '../useProgress';
import { createPlayback, type Playback, type PlaybackState } from './playback';

export const usePlaybackState = <Key extends keyof PlaybackState>(playback: Playback, key: Key) =>
  useStore(playback.store, (state) => state[key]);

/** A viewing of the lecture, tied to the member's progress. Key the caller by the lecture's id. */
export function usePlayback(lecture: Lecture, startAt: number | undefined) {
  const member = useMember();
  const held = useCollection(progressCollection);
  const [playback] = useState(() =>
    createPlayback({
      resumeAt: resumePosition(lecture, held.store.getState()[lecture.id]),
      startAt,
      duration: lecture.duration_s,
      onSave(position, completed) {
        // A finish is saved as the catalogue's end, which may not be the video's to the second.
        const position_s = completed ? lecture.duration_s : position;
        void stored(
          saveProgress(held, { user_id: member.id, lecture_id: lecture.id, position_s, completed }),
        );
      },
    }),
  );
  useOtherDevices(playback, lecture);
  useLeaving(playback);
  useStallLimit(playback);
  return playback;
}

const otherDevicesWaitMs = 2000;

/** Holds the start briefly for the server's position, and takes up one that comes later. */
function useOtherDevices(playback: Playback, lecture: Lecture) {
  const { store } = useCollection(progressCollection);
  const { isFetching } = useProgressDownload();
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(playback.allowStart, isFetching ? otherDevicesWaitMs : 0);
    return () => clearTimeout(timer);
  }, [playback, isFetching, focused]);

  useEffect(
    () =>
      store.subscribe(({ [lecture.id]: now }, { [lecture.id]: before }) => {
        if (now && !now.pending && now.position_s !== before?.position_s)
          playback.follow(resumePosition(lecture, now));
      }),
    [playback, store, lecture],
  );
}

function useLeaving(playback: Playback) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) playback.pause();
  }, [playback, focused]);

  // Phones pause in the background themselves. Doing it here would stop Android's full screen too.
  useEffect(() => focusManager.subscribe(playback.save), [playback]);
}

const stallLimitMs = { online: 30_000, offline: 1500 };

/** A player can wait for ever without reporting an error. What it has buffered still plays offline. */
function useStallLimit(playback: Playback) {
  const phase = usePlaybackState(playback, 'phase');
  const online = useOnline();
  useEffect(() => {
    if (phase === 'loading' && !online) return playback.fail();
    if (phase !== 'loading' && phase !== 'buffering') return;
    const timer = setTimeout(playback.fail, stallLimitMs[online ? 'online' : 'offline']);
    return () => clearTimeout(timer);
  }, [playback, phase, online]);
}

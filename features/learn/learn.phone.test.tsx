import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakePlayer, type FakePlayer } from '@/dev/fakePlayer';
import { renderAsMember } from '@/dev/renderAsMember';
import { fetchLectures, fetchProgress, isServerInReach } from './api';
import { Viewing } from './lecture/Viewing';
import { LearnScreen } from './list/LearnScreen';
import type { Lecture } from './rules/lecture';
import { progressCollection } from './rules/progress';

let mockVideo: FakePlayer;

jest.mock('./api');
jest.mock('@/lib/supabase');
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  // Like the real hook, it releases the player when its component goes.
  useVideoPlayer() {
    jest.requireActual<typeof import('react')>('react').useEffect(() => mockVideo.release, []);
    return mockVideo.player;
  },
}));

const lecture: Lecture = {
  id: 'cough',
  title: 'Cough and cold',
  category: 'otc',
  video_url: 'https://video.example.com/cough.mp4',
  duration_s: 360,
  notes: '0:00 Who is it for?\n1:35 Symptoms',
  sort: 0,
};

const soon = <Reply,>(reply: Reply) => new Promise<Reply>((resolve) => setTimeout(resolve, 100, reply));

beforeEach(() => {
  mockVideo = fakePlayer();
  focusManager.setFocused(true);
  const progress = {
    lecture_id: lecture.id,
    position_s: 130,
    completed: false,
    updated_at: '2020-01-01T00:00:00.000Z',
  };
  jest.mocked(fetchLectures).mockImplementation(() => soon([lecture]));
  jest.mocked(fetchProgress).mockImplementation((_, user_id) => soon([{ ...progress, user_id }]));
});

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens the lecture, which another device left at 2:10, and returns what reads the saved position. */
async function openLecture() {
  const { records } = await renderAsMember(
    <Viewing lecture={lecture} course={[lecture]} onRetry={jest.fn()} />,
  );
  await screen.findByText('Resumed at 2:10');
  await pass(2000);
  return () => records.collection(progressCollection).store.getState()[lecture.id].position_s;
}

async function watchFor(seconds: number) {
  act(() => mockVideo.become('readyToPlay'));
  await act(async () => mockVideo.run(seconds, jest.advanceTimersByTime));
}

test('the list shows a lecture’s length and progress, and offers to continue it', async () => {
  await renderAsMember(<LearnScreen />);
  expect(await screen.findByLabelText('Cough and cold, OTC · 6 min, 36% watched')).toBeOnTheScreen();
  expect(screen.getByText('Continue watching')).toBeOnTheScreen();
});

test('a player that drops seeks until it has loaded still starts at the saved position', async () => {
  await openLecture();
  await watchFor(0);
  expect(mockVideo.now).toMatchObject({ time: 130, playing: true });
});

test('leaving stops the sound and saves the last known position, without touching the released player', async () => {
  const savedPosition = await openLecture();
  await watchFor(4);
  screen.unmount();
  expect(() => mockVideo.player.currentTime).toThrow();
  expect([savedPosition(), mockVideo.now.playing]).toEqual([134, false]);
});

test('full screen asks for landscape, and plays on although Android reports it as the background', async () => {
  const savedPosition = await openLecture();
  await watchFor(3);
  expect(screen.UNSAFE_getByProps({ playsInline: true }).props.fullscreenOptions).toMatchObject({
    orientation: 'landscape',
  });
  await act(async () => focusManager.setFocused(false));
  expect([savedPosition(), mockVideo.now.playing]).toEqual([133, true]);
});

test('a screen reader’s swipe on the seek bar skips 10 s', async () => {
  await openLecture();
  await watchFor(1);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(mockVideo.now.time).toBe(121);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '2:01 of 6:00' });
});

test('on a network that leads nowhere, a video that never loads ends in “Needs connection”', async () => {
  jest.mocked(isServerInReach).mockResolvedValue(false);
  await openLecture();
  await pass(30_000);
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

import { focusManager } from '@tanstack/react-query';
import { beforeEach, expect, test, vi } from 'vitest';
import { fakePlayer } from '@/dev/fakePlayer';
import { createPlayback } from './playback';

beforeEach(() => {
  vi.useFakeTimers();
  focusManager.setFocused(true);
});

function open(
  resumeAt: number,
  { startAt, ...video }: { startAt?: number; duration?: number; seekable?: boolean } = {},
) {
  const saves: [number, boolean][] = [];
  const playback = createPlayback({
    resumeAt,
    startAt,
    duration: 360,
    onSave: (...save) => saves.push(save),
  });
  function connect() {
    const fake = fakePlayer(video);
    const detach = playback.attach(fake.player, fake.player.play);
    return { ...fake, detach, wait: (seconds: number) => fake.run(seconds, vi.advanceTimersByTime) };
  }
  playback.allowStart();
  return { playback, saves, connect, state: playback.store.getState, ...connect() };
}

function playing(...options: Parameters<typeof open>) {
  const viewing = open(...options);
  viewing.become('readyToPlay');
  viewing.wait(1);
  return viewing;
}

test('progress is saved every 10 s of the clock, at any speed, and on a pause', () => {
  const { playback, saves, wait } = playing(100);
  wait(19);
  playback.setSpeed(2);
  wait(12);
  playback.toggle();
  wait(60);
  expect(saves.map(([position]) => position)).toEqual([110, 120, 140, 144]);
});

test('nothing is saved until the resume seek has landed', () => {
  const { playback, saves, wait, become, report, detach } = open(130);
  wait(20);
  playback.save();
  become('readyToPlay');
  report(0.25);
  detach();
  expect(saves).toEqual([]);
});

test('a chapter tapped while the video loads is where it starts', () => {
  const { playback, become, now } = open(130);
  playback.playFrom(95);
  become('readyToPlay');
  expect(now).toMatchObject({ time: 95, playing: true });
});

test('buffering does not repeat the resume seek', () => {
  const { become, now, state } = playing(130);
  become('loading');
  expect(state().phase).toBe('buffering');
  become('readyToPlay');
  expect([state().phase, now.time]).toEqual(['ready', 131]);
});

test('quick skips add up despite stale reports, and stop at the ends', () => {
  const { playback, report, now } = playing(100);
  playback.skip(10);
  report(101.25);
  playback.skip(10);
  expect(now.time).toBe(121);
  playback.skip(-500);
  expect(now.time).toBe(0);
  playback.skip(500);
  expect(now.time).toBe(360);
});

test('95% of the video’s own length is saved at once as a finish, and the end offers a new start', () => {
  const { playback, saves, wait, state, now } = playing(92, { duration: 100 });
  wait(2);
  expect(saves).toEqual([[95, true]]);
  wait(6);
  expect([state().phase, now.playing]).toEqual(['ended', false]);
  playback.playFrom(0);
  wait(2);
  expect(state()).toMatchObject({ phase: 'ready', position: 2, playing: true });
});

test('a position beyond a shortened video starts it again, without finishing it', () => {
  const { saves, state } = playing(300, { duration: 100 });
  expect([state().position, saves]).toEqual([1, []]);
});

test('a retry goes on from the same second, at the same speed', () => {
  const { playback, saves, report, become, detach, connect } = playing(130);
  playback.setSpeed(1.5);
  report(0);
  become('error');
  expect(saves).toEqual([[131, false]]);
  playback.retry();
  detach();
  const second = connect();
  second.become('readyToPlay');
  expect(second.now).toMatchObject({ time: 131, rate: 1.5, playing: true });
});

test('a host that ignores seeks is noticed, and costs no progress', () => {
  const { saves, wait, state } = playing(130, { seekable: false });
  wait(100);
  expect([state().unseekable, state().position, saves]).toEqual([true, 101, []]);
  wait(30);
  expect(saves).toEqual([[131, false]]);
});

test('a speed chosen during a pause waits for Play', () => {
  const { playback, now } = playing(0);
  playback.toggle();
  playback.setSpeed(2);
  expect(now.playing).toBe(false);
  playback.toggle();
  expect(now).toMatchObject({ playing: true, rate: 2 });
});

test('a video that loads after the app was put away stays paused', () => {
  focusManager.setFocused(false);
  expect(playing(130).now).toMatchObject({ time: 130, playing: false });
});

test('another device’s position is taken up at the start and in a pause, never while the user watches', () => {
  const { playback, wait, now } = playing(10);
  playback.follow(200);
  wait(10);
  playback.follow(50);
  expect(now.time).toBe(210);
  playback.toggle();
  playback.follow(300);
  expect(now).toMatchObject({ time: 300, playing: false });
});

test('a search result’s second wins over every saved position', () => {
  const { playback, become, now } = open(130, { startAt: 0 });
  playback.follow(200);
  become('readyToPlay');
  expect(now.time).toBe(0);
});

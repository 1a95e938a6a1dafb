import { createClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import { afterEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { countPills } from './api';

const count = (fetch: typeof globalThis.fetch, accessToken = async () => 'token') =>
  countPills(
    createClient('http://127.0.0.1', 'key', {
      accessToken,
      global: { fetch },
      realtime: { transport: WebSocket as unknown as WebSocketLikeConstructor },
    }),
    { mode: 'half', jpeg: new ArrayBuffer(4) },
  );

afterEach(() => void vi.useRealTimers());

test('the 15 seconds also cover a wait for a fresh token', async () => {
  vi.useFakeTimers();
  const failed = vi.fn();
  count(vi.fn(), () => new Promise(() => undefined)).catch(failed);
  await vi.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ failure: 'timeout' }));
});

test.each([
  ['a Wi-Fi sign-in page', new Response('<html>Sign in</html>')],
  ['a reply without detections', Response.json({})],
  [
    'a pill of an unknown kind',
    Response.json({ detections: [{ x: 1, y: 1, w: 1, h: 1, score: 1, kind: 'quarter' }] }),
  ],
])('%s is a failure, never a short count', async (_, response) => {
  await expect(count(async () => response)).rejects.toMatchObject({ failure: 'server' });
});

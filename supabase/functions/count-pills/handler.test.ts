import { expect, test, vi } from 'vitest';
import { COUNT_LIMITS } from './contract.ts';
import { CountError } from './countError.ts';
import { createHandler, type Counter, type Gate } from './handler.ts';

function setUp() {
  const admit = vi.fn<Gate>();
  const count = vi.fn<Counter>().mockResolvedValue({ detections: [], doubts: [], warnings: ['blurred'] });
  const send = (query = '', init: RequestInit & { duplex?: 'half' } = {}) =>
    createHandler(
      admit,
      count,
    )(
      new Request(`http://localhost/count-pills${query}`, {
        method: 'POST',
        headers: { Authorization: 'Bearer token' },
        body: new Uint8Array([1, 2, 3]),
        ...init,
      }),
    );
  return { admit, count, send };
}

async function expectRefusal(response: Response, status: number, error: string) {
  expect([response.status, response.headers.get('Access-Control-Allow-Origin')]).toEqual([status, '*']);
  expect(await response.json()).toEqual({ error, message: expect.not.stringContaining('secret') });
}

test.each([
  ['', 'half'],
  ['?mode=capsule', 'capsule'],
])('the query "%s" counts the body in %s mode', async (query, mode) => {
  const { admit, count, send } = setUp();
  expect(await (await send(query)).json()).toMatchObject({ warnings: ['blurred'] });
  expect(admit).toHaveBeenCalledWith('token');
  expect(count.mock.calls.map(([bytes, given]) => [...bytes, given])).toEqual([[1, 2, 3, mode]]);
});

test("a browser's preflight needs no token", async () => {
  const response = await setUp().send('', { method: 'OPTIONS', headers: {}, body: null });
  expect(response.ok).toBe(true);
  expect(response.headers.get('Access-Control-Allow-Headers')).toContain('authorization');
});

test.each([
  [400, 'unknown_mode', '?mode=syrup', {}],
  [401, 'unauthorized', '', { headers: {} }],
  [405, 'method_not_allowed', '', { method: 'GET', body: null }],
  [413, 'too_large', '', { body: new Uint8Array(COUNT_LIMITS.maxPhotoBytes + 1) }],
])('%i %s is answered before a turn is spent', async (status, error, query, init) => {
  const { admit, send } = setUp();
  await expectRefusal(await send(query, init), status, error);
  expect(admit).not.toHaveBeenCalled();
});

test('an endless body is refused', async () => {
  const body = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(65536)) });
  await expectRefusal(await setUp().send('', { body, duplex: 'half' }), 413, 'too_large');
});

test('nothing is counted for a caller whom the gate refuses', async () => {
  const { admit, count, send } = setUp();
  admit.mockRejectedValue(new CountError('rate_limited', 'Wait.'));
  await expectRefusal(await send(), 429, 'rate_limited');
  expect(count).not.toHaveBeenCalled();
});

test('a fault is logged, and its details stay out of the reply', async () => {
  const { count, send } = setUp();
  const log = vi.spyOn(console, 'error').mockReturnValueOnce();
  count.mockRejectedValue(new Error('secret'));
  await expectRefusal(await send(), 500, 'internal');
  expect(log).toHaveBeenCalledOnce();
});

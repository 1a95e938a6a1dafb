import { expect, test } from 'vitest';
import { currentStack } from '@/dev/localSupabase';
import { localClient, newMember } from '@/dev/members';
import { count } from '@/training/nodeCounter';
import { trayPhoto } from '@/training/trayPhoto';
import { COUNT_FUNCTION, COUNT_LIMITS } from './contract.ts';
import { createGate } from './gate.ts';

const { jpeg } = await trayPhoto({ seed: 1, whole: 20, half: 2, width: 800, height: 600 });

async function refusalOf(token: string, body: Uint8Array) {
  const { API_URL, ANON_KEY } = currentStack();
  const response = await fetch(`${API_URL}/functions/v1/${COUNT_FUNCTION}`, {
    method: 'POST',
    headers: { apikey: ANON_KEY, Authorization: `Bearer ${token}` },
    body: new Uint8Array(body),
  });
  return `${response.status} ${(await response.json()).error}`;
}

test('a member gets the same count from the function as from the command line', async () => {
  const { client } = await newMember();
  const { data, error } = await client.functions.invoke(`${COUNT_FUNCTION}?mode=half`, {
    body: new Uint8Array(jpeg).buffer,
  });
  expect(error).toBeNull();
  expect(data.detections).toHaveLength(22);
  expect(data).toEqual(await count(jpeg, 'half'));
});

test('the publishable key alone cannot count', async () => {
  expect(await refusalOf(currentStack().ANON_KEY, jpeg)).toBe('401 unauthorized');
});

test('bad photos get a 4xx and no count', async () => {
  const token = (await newMember()).session.access_token;
  expect(await refusalOf(token, jpeg.subarray(0, 9000))).toBe('422 damaged_jpeg');
  expect(await refusalOf(token, Uint8Array.from([...jpeg.subarray(0, 9000), 0xff, 0xd9]))).toBe(
    '422 damaged_jpeg',
  );
  expect(await refusalOf(token, new Uint8Array(100))).toBe('415 not_jpeg');
  expect(await refusalOf(token, new Uint8Array(COUNT_LIMITS.maxPhotoBytes + 1))).toBe('413 too_large');
});

test('of 100 calls at once, exactly 30 get past the rate limit', async () => {
  const token = (await newMember()).session.access_token;
  const answers = await Promise.all(Array.from({ length: 100 }, () => refusalOf(token, new Uint8Array(1))));
  expect(answers.sort()).toEqual([...Array(30).fill('415 not_jpeg'), ...Array(70).fill('429 rate_limited')]);
});

test.each(['/auth/', '/rest/'])('nobody is let in while %s does not answer', async (service) => {
  const { session } = await newMember();
  const partlyDown: typeof fetch = (url, init) =>
    String(url).includes(service) ? Promise.reject(new TypeError('No answer')) : fetch(url, init);
  const admit = createGate(localClient({ fetch: partlyDown }));
  await expect(admit(session.access_token)).rejects.toMatchObject({ code: 'unavailable' });
});

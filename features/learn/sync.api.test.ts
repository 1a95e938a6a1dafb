import { afterEach, expect, test, vi } from 'vitest';
import { sql } from '@/dev/database';
import { publishLectures } from '@/dev/lectures';
import { lossyFetch, seededRandom } from '@/dev/lossyFetch';
import { localClient, newMember, type TestMember } from '@/dev/members';
import { memoryDisk } from '@/dev/memoryDisk';
import { openDeviceRecords } from '@/lib/deviceRecords';
import { fetchLectures, fetchProgress } from './api';
import { progressCollection } from './rules/progress';
import { downloadProgress, saveProgress, uploadProgress } from './sync';

afterEach(() => void vi.restoreAllMocks());

async function openDevice(member: TestMember, connection?: typeof fetch, disk = memoryDisk()) {
  const client = localClient({ fetch: connection, accessToken: member.session.access_token });
  const held = (await openDeviceRecords(disk, member.id)).collection(progressCollection);
  return {
    records: held.store.getState,
    save: (lecture_id: string, position_s: number, completed = false) =>
      saveProgress(held, { user_id: member.id, lecture_id, position_s, completed }),
    upload: () => uploadProgress(client, held),
    download: () => downloadProgress(client, held, member.id),
    restart: () => openDevice(member, connection, disk),
  };
}

async function setUp(length: number) {
  const lectures = await publishLectures(Array.from({ length }, () => ({})));
  const member = await newMember();
  return {
    member,
    ids: lectures.map(({ id }) => id),
    onServer: () => fetchProgress(member.client, member.id),
  };
}

test('three devices on a lossy connection agree on the last position, and lose no finish', async () => {
  const { member, ids } = await setUp(4);
  const random = seededRandom(5);
  const below = (limit: number) => Math.floor(random() * limit);
  let [lossRate, clock] = [0.4, Date.now() - 60_000];
  const connection = lossyFetch(random, () => lossRate);
  const devices = await Promise.all([0, 1, 2].map(() => openDevice(member, connection)));
  vi.spyOn(Date, 'now').mockImplementation(() => clock);

  const expected: Record<string, { position_s: number; completed: boolean; pending: false }> = {};
  for (let step = 0; step < 150; step++, clock += 10) {
    const [index, id, finished] = [below(3), ids[below(4)], random() < 0.02];
    await devices[index].save(id, step, finished);
    expected[id] = {
      position_s: step,
      completed: finished || Boolean(expected[id]?.completed),
      pending: false,
    };
    if (random() < 0.1) devices[index] = await devices[index].restart();
    await Promise.allSettled([devices[below(3)].upload(), devices[below(3)].download()]);
  }

  lossRate = 0;
  for (const device of devices) await device.upload();
  for (const device of devices) {
    await device.download();
    expect(device.records()).toMatchObject(expected);
  }
  expect(new Set(Object.values(expected).map(({ completed }) => completed)).size).toBe(2);
});

test('a save during an upload goes out in the same run', async () => {
  const { member, ids, onServer } = await setUp(1);
  const device = await openDevice(member);
  await device.save(ids[0], 10);
  await Promise.all([device.upload(), device.save(ids[0], 12)]);
  expect(await onServer()).toMatchObject([{ position_s: 12 }]);
});

test.each([
  ['fast', 1],
  ['slow', -1],
])('a clock that is a day %s neither loses its save nor wins for ever', async (_, days) => {
  const { member, ids, onServer } = await setUp(1);
  const [right, wrong] = [await openDevice(member), await openDevice(member)];
  async function watchTo(device: typeof right, position_s: number) {
    await device.download();
    await device.save(ids[0], position_s);
    await device.upload();
    expect(await onServer()).toMatchObject([{ position_s }]);
  }
  await watchTo(right, 10);
  const clock = vi.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + days * 86_400_000);
  await watchTo(wrong, 20);
  clock.mockRestore();
  await watchTo(right, 30);
});

test('progress in deleted lectures is dropped, and holds up nothing', async () => {
  const { member, ids } = await setUp(3);
  const [sent, unsent, kept] = ids;
  const device = await openDevice(member);
  await device.save(sent, 360, true);
  await device.upload();
  await device.save(unsent, 10);
  await device.save(kept, 20);
  await sql('delete from lectures where id = any($1)', [[sent, unsent]]);
  await device.upload();
  await device.download();
  expect(Object.values(device.records())).toMatchObject([{ lecture_id: kept, pending: false }]);
});

test('lectures and progress beyond the server’s 1,000 rows all arrive', async () => {
  const { member, ids, onServer } = await setUp(2000);
  await sql('insert into lecture_progress (user_id, lecture_id) select $1, unnest($2::uuid[])', [
    member.id,
    ids,
  ]);
  const listed = (await fetchLectures(member.client)).map(({ id }) => id);
  expect(listed.filter((id) => ids.includes(id))).toEqual(ids);
  expect(await onServer()).toHaveLength(2000);
});

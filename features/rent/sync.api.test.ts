import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { sql } from '@/dev/database';
import { lossyFetch, seededRandom } from '@/dev/lossyFetch';
import { localClient, newMember, type TestMember } from '@/dev/members';
import { memoryDisk } from '@/dev/memoryDisk';
import { openDeviceRecords } from '@/lib/deviceRecords';
import { RequestError } from '@/lib/request';
import { fetchScenarios } from './api';
import { noFigures } from './rules/figures';
import { scenarioCollection, type ScenarioRow } from './rules/scenario';
import { deleteScenario, downloadScenarios, saveScenario, uploadPending } from './sync';

/** The app running on a device. After `restart`, whatever this run still does is lost. */
async function runApp(member: TestMember, client = member.client, values = new Map<string, string>()) {
  const scenarios = (await openDeviceRecords(memoryDisk(values), member.id)).collection(scenarioCollection);
  return {
    held: scenarios.store.getState,
    async save(change: Partial<ScenarioRow>) {
      const edit = {
        ...noFigures,
        id: randomUUID(),
        user_id: member.id,
        name: 'Site',
        source_id: null,
        ...change,
      };
      await saveScenario(scenarios, edit);
      return edit.id;
    },
    remove: (id: string) => deleteScenario(scenarios, scenarios.store.getState()[id]),
    sync: () =>
      Promise.all([uploadPending(client, scenarios), downloadScenarios(client, scenarios, member.id)]),
    restart: () => runApp(member, client, new Map(values)),
  };
}

async function twoDevices() {
  const member = await newMember();
  const [phone, tablet] = [await runApp(member), await runApp(member)];
  const id = await phone.save({});
  await phone.sync();
  await tablet.sync();
  return { member, phone, tablet, id };
}

const moveClock = (ms: number) => vi.setSystemTime(vi.getRealSystemTime() + ms);
afterEach(() => void vi.useRealTimers());

test.each([1, 2, 3, 4])('two devices end with the latest edit of each row (seed %i)', async (seed) => {
  const member = await newMember();
  const random = seededRandom(seed);
  let lossRate = 0.4;
  const client = localClient({
    accessToken: member.session.access_token,
    fetch: lossyFetch(seededRandom(-seed), () => lossRate),
  });
  const devices = [await runApp(member, client), await runApp(member, client)];
  const latest: Record<string, number | 'deleted'> = {};
  const underway: Promise<unknown>[] = [];

  for (let step = 1; step <= 150; step++) {
    await setTimeout(3);
    const index = Math.floor(random() * 2);
    const device = devices[index];
    const live = Object.values(device.held()).filter((row) => !row.deleted_at);
    const [row, action] = [live[Math.floor(random() * live.length)], random()];
    if (!row || action < 0.03) latest[await device.save({ rent: step })] = step;
    else if (action < 0.45) latest[await device.save({ ...row, rent: step })] = step;
    else if (action < 0.53) latest[await device.save({ source_id: row.id, rent: step })] = step;
    else if (action < 0.6) latest[row.id] = await device.remove(row.id).then(() => 'deleted' as const);
    else if (action < 0.68) devices[index] = await device.restart();
    else {
      underway.push(device.sync().catch((error: unknown) => expect(error).toBeInstanceOf(RequestError)));
      if (action < 0.85) await underway.at(-1);
    }
  }

  await Promise.all(underway);
  lossRate = 0;
  for (const device of [...devices, ...devices]) await device.sync();
  const rows = Object.values(devices[0].held());
  expect(devices[1].held()).toEqual(devices[0].held());
  expect(rows.filter((row) => row.sync_state === 'pending')).toEqual([]);
  expect(Object.fromEntries(rows.map((row) => [row.id, row.deleted_at ? 'deleted' : row.rent]))).toEqual(
    latest,
  );
});

test('a row deleted on one device does not come back from another', async () => {
  const { phone, tablet, id } = await twoDevices();
  await tablet.save({ id, rent: 1 });
  await setTimeout(3);
  await phone.remove(id);
  for (const device of [phone, tablet, phone]) await device.sync();
  expect([phone, tablet].map((device) => device.held()[id].deleted_at)).toEqual([
    expect.any(String),
    expect.any(String),
  ]);
});

test('an edit made during an upload stays pending', async () => {
  const { phone, id } = await twoDevices();
  await phone.save({ id, rent: 1 });
  await Promise.all([phone.sync(), phone.save({ id, rent: 2 })]);
  expect(phone.held()[id]).toMatchObject({ rent: 2, sync_state: 'pending' });
});

test('a refused row stays pending and holds up no other', async () => {
  const { phone } = await twoDevices();
  const ids = [await phone.save({ rent: -1 }), await phone.save({ rent: 1e11, margin_pct: 33.3333 })];
  await phone.sync();
  expect(ids.map((id) => phone.held()[id])).toMatchObject([
    { sync_state: 'pending' },
    { sync_state: 'synced', rent: 1e11, margin_pct: 33.3333 },
  ]);
});

test.each([1, -1])('a clock that is %i days off neither loses its edit nor wins for ever', async (days) => {
  const { phone, tablet, id } = await twoDevices();
  moveClock(days * 86_400_000);
  await phone.save({ id, rent: 1 });
  await phone.sync();
  expect(phone.held()[id]).toMatchObject({ rent: 1, sync_state: 'synced' });

  vi.useRealTimers();
  await tablet.save({ id, rent: 2 });
  for (const device of [tablet, phone]) await device.sync();
  expect(phone.held()[id].rent).toBe(2);
});

test('more rows than one reply holds all arrive', async () => {
  const { id, client } = await newMember();
  await sql(
    `insert into rent_scenarios (id, user_id, name) select gen_random_uuid(), $1, n from generate_series(1, 1200) n`,
    [id],
  );
  expect(new Set((await fetchScenarios(client, id)).map((row) => row.name)).size).toBe(1200);
});

test('a member who calls the API directly reaches no other member’s rows', async () => {
  const { member, id } = await twoDevices();
  const other = await newMember();
  const table = () => other.client.from('rent_scenarios');
  expect((await table().select()).data).toEqual([]);
  expect((await table().upsert({ id, user_id: other.id, name: 'Taken' }).select()).error?.code).toBe('42501');
  expect((await table().insert({ id: randomUUID(), user_id: member.id, name: 'Planted' })).error?.code).toBe(
    '42501',
  );
  expect(await fetchScenarios(member.client, member.id)).toMatchObject([{ id, name: 'Site' }]);
});

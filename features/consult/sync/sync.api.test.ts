import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ask, assign, assignedThread, newAdvisor, say } from '@/dev/consultations';
import { sql } from '@/dev/database';
import { lossyFetch, seededRandom } from '@/dev/lossyFetch';
import { localClient, newMember, type TestMember } from '@/dev/members';
import { memoryDisk } from '@/dev/memoryDisk';
import { openDeviceRecords } from '@/lib/deviceRecords';
import { closeConsultation, fetchConsultations, fetchThread, messagesPerPage, messagesPerPoll } from '../api';
import { openDevice } from './device';
import { refreshList } from './list';
import { queuedFor, queueMessage, sendWaiting } from './outbox';
import { noteRead, sendReads } from './reads';
import { closeThread, loadOlder, refreshThread } from './threads';

/** A user's app with one thread in view. Starting another on the same `disk` is a restart. */
async function startApp(user: TestMember, id: string, { disk = memoryDisk(), connection = fetch } = {}) {
  const client = localClient({ fetch: connection, accessToken: user.session.access_token });
  const records = await openDeviceRecords(disk, user.id);
  const device = openDevice(records, user.id);
  const thread = () => device.threads.getState()[id];
  return {
    client,
    records,
    device,
    thread,
    bodies: () => thread()?.messages.map(({ body }) => body),
    queue: () => queuedFor(device, id).map(({ body, state }) => [body, state]),
    write: (body: string) => queueMessage(device, { id: randomUUID(), consultation_id: id, body }),
    send: () => sendWaiting(client, device),
    poll: () => refreshThread(client, device, id),
    older: () => loadOlder(client, device, id),
    list: () => refreshList(client, device).then(() => device.list.getState().all),
  };
}

const losesRequests = lossyFetch(
  () => 0,
  () => 1,
);
const losesReplies = lossyFetch(
  () => 0.9,
  () => 1,
);
const numbered = (name: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);

test('200 messages over connections that drop a third of the calls arrive once each, in one order', async () => {
  const { member, advisor, id } = await assignedThread();
  let [calls, lost] = [0, 0];

  async function converse(user: TestMember, name: string, seed: number) {
    const random = seededRandom(seed);
    const lossy = lossyFetch(seededRandom(seed + 1), () => 1 / 3);
    const connection: typeof fetch = (input, init) => {
      calls++;
      return lossy(input, init).catch((error: unknown) => {
        lost++;
        throw error;
      });
    };
    const phone = { disk: memoryDisk(), connection };
    let app = await startApp(user, id, phone);
    const unwritten = numbered(name, 100);
    while (app.thread()?.last_number !== 200 || app.thread()?.hasOlder || app.queue().length > 0) {
      for (const body of unwritten.splice(0, Math.ceil(random() * 4))) await app.write(body);
      await Promise.allSettled([app.send(), app.poll(), app.older()]);
      if (random() < 0.1) app = await startApp(user, id, phone);
    }
    return app.bodies() ?? [];
  }

  const [ofMember, ofAdvisor] = await Promise.all([
    converse(member, 'member', 10),
    converse(advisor, 'advisor', 20),
  ]);
  expect(ofMember).toHaveLength(200);
  expect(ofAdvisor).toEqual(ofMember);
  for (const name of ['member', 'advisor'])
    expect(ofMember.filter((body) => body.startsWith(name))).toEqual(numbered(name, 100));
  const onServer = await sql('select body from public.messages where consultation_id = $1 order by number', [
    id,
  ]);
  expect(onServer.map(({ body }) => body)).toEqual(ofMember);
  expect(lost / calls).toBeGreaterThan(0.27);
});

test('markup, SQL, emoji and 2,000 Hangul letters come back as typed', async () => {
  const { member, advisor, id } = await assignedThread();
  const bodies = [
    '<img src=x onerror="alert(1)"> &amp; **bold** {{name}} $t(common.back)',
    `'); drop table messages; -- \\ " $1 %s`,
    '💊👩🏽‍⚕️🇰🇷\n\n  indented\ttab',
    '힣'.repeat(2000),
    '💊'.repeat(2000),
  ];
  for (const body of bodies) await say(member, id, body);
  expect((await fetchThread(advisor.client, id))?.messages.map(({ body }) => body)).toEqual(bodies);
});

test('after closing, a message that got in counts as sent and the next stays with the reason', async () => {
  const { member, advisor, id } = await assignedThread();
  const disk = memoryDisk();
  const before = await startApp(member, id, { disk, connection: losesReplies });
  await before.write('In time');
  await before.write('Too late');
  await before.send();
  await closeConsultation(advisor.client, id);

  const after = await startApp(member, id, { disk });
  await after.send();
  await after.poll();
  expect(after.bodies()).toEqual(['In time']);
  expect(after.queue()).toEqual([['Too late', 'closed']]);
});

test('each message that races with closing is either in the thread or refused', async () => {
  const { member, advisor, id } = await assignedThread();
  const race = (name: string) =>
    numbered(name, 15).map(async (body) => ({ body, fate: await say(member, id, body) }));
  const early = race('early');
  const closing = closeConsultation(advisor.client, id);
  const fates = await Promise.all([...early, ...race('late')]);
  await closing;

  const thread = await fetchThread(member.client, id);
  const held = thread?.messages.map(({ body }) => body) ?? [];
  expect(thread).toMatchObject({ status: 'closed', last_number: held.length });
  for (const { body, fate } of fates) expect(fate).toBe(held.includes(body) ? 'sent' : 'closed');
});

test('closing sends the advisor’s waiting message first', async () => {
  const { advisor, id } = await assignedThread();
  const app = await startApp(advisor, id);
  await app.write('Good luck');
  await closeThread(app.client, app.device, id);
  expect(app.thread()).toMatchObject({ status: 'closed', last_text: 'Good luck' });
});

test('a message waits, and is not given up, while there is no session', async () => {
  const { member, id } = await assignedThread();
  const app = await startApp(member, id);
  await app.write('Hello');
  await sendWaiting(localClient(), app.device);
  expect(app.queue()).toEqual([['Hello', 'delayed']]);
});

test('a send that outlives a sign-out ends, and posts nothing under the next account', async () => {
  const { member, advisor, id } = await assignedThread();
  const app = await startApp(member, id);
  await app.write('Hello');
  await app.records.close({ keepUnsent: false });
  await sendWaiting(advisor.client, app.device);
  expect(await fetchThread(member.client, id)).toMatchObject({ messages: [] });
});

test('a full disk stops neither sending nor receiving', async () => {
  const { member, id } = await assignedThread(1);
  const app = await startApp(member, id, {
    disk: { ...memoryDisk(), multiSet: () => Promise.reject(new Error('Full')) },
  });
  await expect(app.write('Hello')).rejects.toThrow('Full');
  await app.send();
  await app.poll();
  expect(app.bodies()).toEqual(['Message 1', 'Hello']);
});

test('a device that is far behind jumps to the end, and pages back without a gap', async () => {
  const { member, id } = await assignedThread(3);
  const app = await startApp(member, id);
  await app.poll();
  const total = messagesPerPoll + messagesPerPage;
  await sql(
    `insert into public.messages (consultation_id, sender_id, body) select $1, $2, 'Message ' || generate_series(4, $3)`,
    [id, member.id, total],
  );
  await app.poll();
  expect(app.bodies()).toHaveLength(messagesPerPage);
  while (app.thread()?.hasOlder) await app.older();
  expect(app.bodies()).toEqual(numbered('Message', total));
});

test('the list brings a reply and a new name to a held thread, for reading offline', async () => {
  const { member, advisor, id } = await assignedThread();
  const disk = memoryDisk();
  const app = await startApp(member, id, { disk });
  await app.poll();
  await say(advisor, id, 'Ask for the lease.');
  await sql(`update public.profiles set display_name = 'Renamed' where id = $1`, [advisor.id]);
  await app.list();

  const offline = await startApp(member, id, { disk, connection: losesRequests });
  await expect(offline.poll()).rejects.toThrow();
  expect(offline.bodies()).toEqual(['Ask for the lease.']);
  expect(offline.thread()?.other_name).toBe('Renamed');
});

test('what is read on one device is read on the other', async () => {
  const { member, id } = await assignedThread(5);
  const [phone, pc] = [await startApp(member, id), await startApp(member, id)];
  expect(await pc.list()).toMatchObject([{ unread: 3 }]);
  await noteRead(phone.device, id, 3);
  await sendReads(phone.client, phone.device);
  expect(await pc.list()).toMatchObject([{ unread: 1 }]);
  expect(await phone.list()).toMatchObject([{ unread: 1 }]);
  expect(phone.device.reads.store.getState()).toEqual({});
});

const deleteAccount = (user: TestMember) => sql('delete from auth.users where id = $1', [user.id]);

test.each(['reassigned', 'deleted with its member'])(
  'a thread that is %s leaves the advisor’s device',
  async (fate) => {
    const { member, advisor, id } = await assignedThread(2);
    const stored = new Map<string, string>();
    const app = await startApp(advisor, id, { disk: memoryDisk(stored) });
    await app.list();
    await app.poll();
    await app.write('My own words');
    await (fate === 'reassigned' ? assign(await newAdvisor(), id) : deleteAccount(member));

    await app.send();
    expect(await app.list()).toEqual([]);
    expect(app.thread()).toBeNull();
    expect([...stored.values()].join()).not.toMatch(new RegExp(`${member.id}|Test member|Mapo|Message`));
    expect(app.queue()).toEqual([['My own words', 'gone']]);
  },
);

test.each(['open', 'closed'])(
  'a deleted advisor leaves the member’s device, and the thread is %s',
  async (status) => {
    const { member, advisor, id } = await assignedThread(3);
    if (status === 'closed') await closeConsultation(advisor.client, id);
    const stored = new Map<string, string>();
    const app = await startApp(member, id, { disk: memoryDisk(stored) });
    await app.poll();
    await deleteAccount(advisor);

    expect(await app.list()).toMatchObject([{ status, unread: 0, last_text: 'Message 2' }]);
    expect(app.bodies()).toEqual(['Message 2']);
    expect([...stored.values()].join()).not.toMatch(new RegExp(`${advisor.id}|Test advisor`));
  },
);

test('the list is whole beyond the server’s 1,000 rows', async () => {
  const member = await newMember();
  await ask(member);
  await sql(
    `insert into public.consultations (user_id, region, site_type, budget, question)
     select $1, 'Region ' || generate_series(1, 1000), 'street', 0, 'Well?'`,
    [member.id],
  );
  expect(await fetchConsultations(member.client, member.id)).toHaveLength(1001);
});

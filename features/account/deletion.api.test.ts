import { expect, test } from 'vitest';
import { ask, assignedThread } from '@/dev/consultations';
import { sql } from '@/dev/database';
import { documentedSql } from '@/dev/documentedSql';
import type { TestMember } from '@/dev/members';
import { fetchProfile, updateProfile } from './api';

const asAdmin = (heading: string, email: string) =>
  sql(documentedSql('admin.md', heading, { 'member@example.com': email }));

/** Every table of the database, Auth's too, that has a row with the member's id or address. */
async function tablesHolding({ id, email }: TestMember) {
  const tables = await sql<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname !~ '^(pg_|information_schema)'`,
  );
  const found = await sql<{ name: string }>(
    tables
      .map(({ name }) => `select '${name}' as name from ${name} held where held::text like any ($1)`)
      .join(' union '),
    [[`%${id}%`, `%${email}%`]],
  );
  return found.map(({ name }) => name).sort();
}

/** A member and their advisor, who have each used every part of the app. */
async function twoUsers() {
  const thread = await assignedThread(4);
  for (const user of [thread.member, thread.advisor]) {
    const [scenario] = await sql<{ id: string }>(
      `with lecture as (
         insert into lectures (title, category, video_url, duration_s)
         values ('Unpublished', 'otc', 'https://example.com/video.mp4', 60) returning id
       ), progress as (insert into lecture_progress (user_id, lecture_id) select $1, id from lecture)
       insert into rent_scenarios (id, user_id, name) values (gen_random_uuid(), $1, 'Site') returning id, take_count_turn($1, 30)`,
      [user.id],
    );
    await ask(user, { scenario_id: scenario.id });
  }
  return thread;
}

test('deleting a member leaves no row with their id or address', async () => {
  const { member, advisor } = await twoUsers();
  const tables = await tablesHolding(member);
  expect(tables.filter((name) => !name.startsWith('auth.'))).toEqual([
    'private.count_turns',
    'public.consultations',
    'public.lecture_progress',
    'public.messages',
    'public.profiles',
    'public.rent_scenarios',
  ]);
  const bystander = (await twoUsers()).member;

  await asAdmin('Delete an account', member.email.toUpperCase());
  expect(await tablesHolding(member)).toEqual([]);
  expect(await tablesHolding(bystander)).toEqual(tables);
  // The advisor's only messages were in the member's thread.
  expect(await tablesHolding(advisor)).toEqual(tables.filter((name) => name !== 'public.messages'));
});

test('deleting an advisor leaves the member’s thread open, with the member’s own words', async () => {
  const { member, advisor, id } = await twoUsers();
  const tables = await tablesHolding(member);
  await asAdmin('Delete an account', advisor.email);
  expect(await tablesHolding(advisor)).toEqual([]);
  expect(await tablesHolding(member)).toEqual(tables);
  const thread = await member.client
    .from('consultations')
    .select('status, messages(body)')
    .eq('id', id)
    .order('number', { referencedTable: 'messages' });
  expect(thread.data).toEqual([{ status: 'open', messages: [{ body: 'Message 2' }, { body: 'Message 4' }] }]);
});

test('a mistyped address deletes nothing and says so', async () => {
  await expect(asAdmin('Delete an account', 'nobody@example.com')).rejects.toThrow(
    'No account has the address',
  );
});

test('an admin can withdraw a request', async () => {
  const { client, id, email } = (await assignedThread()).member;
  await updateProfile(client, id, { deletion_requested_at: new Date().toISOString() });
  await asAdmin('Withdraw a request', email);
  expect(await fetchProfile(client, id)).toMatchObject({ deletion_requested_at: null });
});

import { expect, test, vi } from 'vitest';
import { asAdmin, ask, assign, assignedThread, newAdvisor, say } from '@/dev/consultations';
import { newMember } from '@/dev/members';
import { addTestLogins } from '@/dev/testLogins';
import { closeConsultation, fetchThread } from './api';

const rowsOf = async (heading: string, { email }: { email: string }) =>
  (await asAdmin(heading)).filter((row) => row.email === email);

test.each([
  ['Grant the advisor role', 'advisor'],
  ['Decline a request', 'pharmacist'],
])('"%s" settles a request', async (heading, role) => {
  const member = await newMember();
  await member.client.from('profiles').update({ requested_role: 'advisor' }).eq('id', member.id);
  expect(await rowsOf('Role requests', member)).toHaveLength(1);
  expect(await asAdmin(heading, { email: member.email.toUpperCase() })).toMatchObject([{ role }]);
  expect(await rowsOf('Role requests', member)).toEqual([]);
});

test('assigning moves a question from the unassigned to the advisor’s load', async () => {
  const [member, advisor] = await Promise.all([newMember(), newAdvisor()]);
  const [first, second] = [await ask(member), await ask(member)];
  expect(await rowsOf('Unassigned consultations', member)).toMatchObject([{ id: first }, { id: second }]);
  expect(await rowsOf("Each advisor's load", advisor)).toMatchObject([{ waiting: '0' }]);

  expect(await assign(advisor, first)).toMatchObject([{ status: 'assigned' }]);
  await assign(advisor, second);
  await say(advisor, first, 'No.');
  expect(await rowsOf('Unassigned consultations', member)).toEqual([]);
  expect(await rowsOf("Each advisor's load", advisor)).toMatchObject([
    { waiting: '1', answered: '1', closed: '0' },
  ]);
  expect(await asAdmin("One advisor's consultations", advisor)).toMatchObject([
    { id: second },
    { id: first },
  ]);
});

test('a mistyped address leaves the advisor in place', async () => {
  const { member, advisor, id } = await assignedThread();
  expect(await assign({ ...advisor, email: 'nobody@example.com' }, id)).toEqual([]);
  expect(await fetchThread(member.client, id)).toMatchObject({ advisor_id: advisor.id });
});

test('taking the role back reopens the unfinished consultations only', async () => {
  const { member, advisor, id } = await assignedThread();
  const closed = await ask(member);
  await assign(advisor, closed);
  await closeConsultation(advisor.client, closed);
  expect(await asAdmin('Take the role back', advisor)).toMatchObject([{ id, status: 'open' }]);
  expect(await rowsOf("Each advisor's load", advisor)).toEqual([]);
});

test('the API does not serve the admin’s views', async () => {
  const { client } = await newAdvisor();
  for (const view of ['unassigned_consultations', 'advisor_load', 'role_requests']) {
    expect((await client.schema('admin').from(view).select()).status).toBe(406);
    expect((await client.from(view).select()).status).toBe(404);
  }
});

test('the local start’s advisor is made once', async () => {
  vi.spyOn(console, 'log').mockReturnValue();
  await addTestLogins();
  await addTestLogins();
  expect(await rowsOf("Each advisor's load", { email: 'advisor@example.com' })).toHaveLength(1);
});

import { randomUUID } from 'node:crypto';
import { insertConsultation, insertMessage } from '@/features/consult/api';
import type { Question } from '@/features/consult/rules/question';
import { nilId } from '@/lib/request';
import { sql } from './database';
import { documentedSql } from './documentedSql';
import { newMember, type TestMember } from './members';

/** Runs a statement of the admin's page, for this advisor and consultation where it takes them. */
export const asAdmin = (heading: string, advisor?: { email: string }, id?: string) =>
  sql(
    documentedSql('admin-consultations.md', heading, {
      ...(advisor && { 'advisor@example.com': advisor.email }),
      ...(id && { [nilId]: id }),
    }),
  );

export const assign = (advisor: TestMember, id: string) =>
  asAdmin('Assign or change an advisor', advisor, id);

export const newAdvisor = (name = 'Test advisor') => newMember({ name, role: 'advisor' });

/** Asks as the member's other device would, and returns the consultation's id. */
export async function ask(member: TestMember, question: Partial<Question> = {}) {
  const id = randomUUID();
  await insertConsultation(member.client, {
    id,
    user_id: member.id,
    region: 'Mapo, Seoul',
    site_type: 'clinic_building',
    budget: 300e6,
    question: 'Is the key money too high?',
    scenario_id: null,
    ...question,
  });
  return id;
}

export const say = (sender: TestMember, id: string, body: string) =>
  insertMessage(sender.client, { id: randomUUID(), consultation_id: id, sender_id: sender.id, body });

/** A new member's question, assigned to a new advisor. They take turns to write "Message 1", "Message 2"… */
export async function assignedThread(messages = 0) {
  const [member, advisor] = await Promise.all([newMember(), newAdvisor()]);
  const id = await ask(member);
  await assign(advisor, id);
  await sql(
    `insert into public.messages (consultation_id, sender_id, body)
     select $1, case when n % 2 = 1 then $2 else $3 end::uuid, 'Message ' || n from generate_series(1, $4) n`,
    [id, advisor.id, member.id, messages],
  );
  return { member, advisor, id };
}

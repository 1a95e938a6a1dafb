import type { SupabaseClient } from '@supabase/supabase-js';
import { z, type ZodObject } from 'zod';
import { hasCode, isForeignKeyViolation, nilId, request, requestAll } from '@/lib/request';
import { messageSchema, newsSchema, summarySchema, threadSchema } from './rules/consultation';
import type { Refusal } from './rules/outgoing';
import type { Question } from './rules/question';

export const messagesPerPage = 40;
export const messagesPerPoll = 200;

const columns = (schema: ZodObject): string =>
  Object.keys(schema.shape)
    .map((name) => (name === 'messages' ? `messages(${columns(messageSchema)})` : name))
    .join();

/** Whether this attempt made the row. The device makes its id, so a duplicate means that an earlier one did. */
async function insertOnce(client: SupabaseClient, table: string, row: { id: string }) {
  try {
    await request(client, z.unknown(), () => client.from(table).insert(row));
    return true;
  } catch (error) {
    if (hasCode(error, '23505') && error.message.includes(`${table}_pkey`)) return false;
    throw error;
  }
}

/** Every consultation that the user asked or was assigned. */
export function fetchConsultations(client: SupabaseClient, userId: string) {
  return requestAll(client, summarySchema, (last, limit) =>
    client
      .from('my_consultations')
      .select(columns(summarySchema))
      .or(`user_id.eq.${userId},advisor_id.eq.${userId}`)
      .gt('id', last?.id ?? nilId)
      .order('id')
      .limit(limit),
  );
}

/** A consultation with its latest page of messages, or null if the user is no party to one of this id. */
export async function fetchThread(client: SupabaseClient, id: string) {
  if (!z.guid().safeParse(id).success) return null;
  const schema = threadSchema.omit({ messages: true, hasOlder: true });
  const row = await request(client, schema.nullable(), () =>
    client.from('my_consultations').select(columns(schema)).eq('id', id).maybeSingle(),
  );
  return row && { ...row, ...(await fetchOlder(client, id, row.last_number + 1)) };
}

/** The poll: the status, and the messages numbered above `after`. */
export function fetchNews(client: SupabaseClient, id: string, after: number) {
  return request(client, newsSchema.nullable(), () =>
    client
      .from('consultations')
      .select(columns(newsSchema))
      .eq('id', id)
      .gt('messages.number', after)
      .order('number', { referencedTable: 'messages' })
      .limit(messagesPerPoll, { referencedTable: 'messages' })
      .maybeSingle()
      // The next poll is the retry. The SDK's own would go on after the screen is hidden.
      .retry(false),
  );
}

/** The page of messages that ends just below number `before`, oldest first. */
export async function fetchOlder(client: SupabaseClient, id: string, before: number) {
  const latestFirst = await request(client, messageSchema.array(), () =>
    client
      .from('messages')
      .select(columns(messageSchema))
      .eq('consultation_id', id)
      .lt('number', before)
      .order('number', { ascending: false })
      .limit(messagesPerPage),
  );
  const messages = latestFirst.reverse();
  return { messages, hasOlder: messages.length === messagesPerPage && messages[0]?.number !== 1 };
}

export const insertConsultation = (client: SupabaseClient, row: Question & { id: string; user_id: string }) =>
  insertOnce(client, 'consultations', row);

export const isScenarioMissing = isForeignKeyViolation;

type MessageRow = { id: string; consultation_id: string; sender_id: string; body: string };

/** Resolves once the message's fate is settled, and rejects when another attempt may succeed. */
export async function insertMessage(client: SupabaseClient, row: MessageRow): Promise<'sent' | Refusal> {
  try {
    await insertOnce(client, 'messages', row);
    return 'sent';
  } catch (error) {
    if (hasCode(error, 'PT423')) return 'closed';
    // With 401, the same code only says that the session could not be refreshed yet.
    if (hasCode(error, '42501') && error.status === 403) return 'gone';
    if (hasCode(error, '23514')) return 'invalid';
    throw error;
  }
}

export const markRead = (client: SupabaseClient, id: string, upTo: number) =>
  request(client, z.unknown(), () => client.rpc('mark_read', { consultation_id: id, up_to: upTo }));

export const closeConsultation = (client: SupabaseClient, id: string) =>
  request(client, z.unknown(), () => client.rpc('close_consultation', { consultation_id: id }));

import { randomUUID } from 'node:crypto';
import { createClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import { WebSocket } from 'ws';
import { sql } from './database';
import { currentStack } from './localSupabase';
import { codeFor } from './mail';

/** A client of the local Supabase for plain Node, which has no WebSocket before version 22. */
export function localClient(options: { fetch?: typeof fetch; accessToken?: string } = {}) {
  const { API_URL, ANON_KEY } = currentStack();
  return createClient(API_URL, ANON_KEY, {
    auth: { persistSession: false, autoRefreshToken: false },
    realtime: { transport: WebSocket as unknown as WebSocketLikeConstructor },
    global: {
      fetch: options.fetch,
      headers: options.accessToken ? { Authorization: `Bearer ${options.accessToken}` } : {},
    },
  });
}

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export type TestMember = Awaited<ReturnType<typeof signIn>>;

/** Signs in by e-mailed code, as the app does. */
export async function signIn(email: string) {
  const client = localClient();
  const token = await codeFor(email, async () => {
    const { error } = await client.auth.signInWithOtp({ email });
    if (error) throw error;
  });
  const { data, error } = await client.auth.verifyOtp({ email, token, type: 'email' });
  if (!data.session) throw error;
  return { id: data.session.user.id, email, client, session: data.session };
}

/** A new member who has finished the first sign-in. */
export async function newMember({ name = 'Test member', role = 'pharmacist' } = {}) {
  const member = await signIn(newEmail());
  await sql('update public.profiles set display_name = $2, role = $3 where id = $1', [member.id, name, role]);
  return member;
}

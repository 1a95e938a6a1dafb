import type { AuthError, SupabaseClient } from '@supabase/supabase-js';
import { request } from '@/lib/request';
import { profileSchema, type ProfileChange } from './profile';

export type SignInProblem = 'unreachable' | 'tooSoon' | 'addressRefused' | 'wrongCode';

function problemOf({ status }: AuthError, refusal: SignInProblem): SignInProblem {
  if (!status || status >= 500) return 'unreachable';
  return status === 429 ? 'tooSoon' : refusal;
}

export async function sendCode(client: SupabaseClient, email: string) {
  const { error } = await client.auth.signInWithOtp({ email });
  return error ? problemOf(error, 'addressRefused') : undefined;
}

export async function verifyCode(client: SupabaseClient, email: string, token: string) {
  const { data, error } = await client.auth.verifyOtp({ email, token, type: 'email' });
  return { userId: data.user?.id, problem: error ? problemOf(error, 'wrongCode') : undefined };
}

const columns = Object.keys(profileSchema.shape).join();

/** The user's own profile, or null once the account has been deleted. */
export function fetchProfile(client: SupabaseClient, id: string) {
  return request(client, profileSchema.nullable(), () =>
    client.from('profiles').select(columns).eq('id', id).maybeSingle(),
  );
}

export function updateProfile(client: SupabaseClient, id: string, change: ProfileChange) {
  return request(client, profileSchema, () =>
    client.from('profiles').update(change).eq('id', id).select(columns).single(),
  );
}

import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { untilOnline } from './connection';
import { secureStore } from './secureStore';
import { supabaseSettings } from './settings';
import { sessionKey } from './storageKeys';

// The SDK remembers a failed token refresh for a minute. Holding the refresh while offline lets
// pending work go out as soon as the connection is back.
const patientFetch: typeof fetch = async (input, init) => {
  if (String(input).includes('grant_type=refresh_token')) await untilOnline();
  return fetch(input, init);
};

let client: SupabaseClient | undefined;

/** The app's one client. It is made on first use, after the first screen is up. */
export function supabase() {
  const { url, key } = supabaseSettings();
  return (client ??= createClient(url, key, {
    auth: { storage: secureStore, storageKey: sessionKey, detectSessionInUrl: false },
    db: { timeout: 20_000 },
    global: { fetch: patientFetch },
  }));
}

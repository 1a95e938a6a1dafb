import { createClient } from '@supabase/supabase-js';
import { createCounter } from './counter.ts';
import { createGate } from './gate.ts';
import { createHandler } from './handler.ts';
import { decode } from './photo/decode.deno.ts';

/** Both of the gate's calls must give up before the app does, at 15 s. */
const PATIENCE_MS = 6000;

const service = createClient(
  Deno.env.get('SUPABASE_URL') ?? '',
  Deno.env.get('SUPABASE_SERVICE_ROLE_KEY') ?? '',
  {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { fetch: (input, init) => fetch(input, { ...init, signal: AbortSignal.timeout(PATIENCE_MS) }) },
  },
);

Deno.serve(createHandler(createGate(service), createCounter(decode)));

import { adoptStack, startSupabase } from './localSupabase';
import { testPorts } from './ports';

/** Starts the tests' Supabase with an empty database, and returns what stops it. */
export default async function startTestStack() {
  const { stack, stop } = await startSupabase(testPorts.api, { empty: true });
  adoptStack(stack);
  return stop;
}

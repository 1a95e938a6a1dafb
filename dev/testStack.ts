import { adoptStack, startSupabase } from './localSupabase';
import { testPorts } from './ports';

/** Starts the tests' Supabase with an empty database, and returns what stops it. */
export default function startTestStack() {
  const { stack, stop } = startSupabase(testPorts.api, { empty: true });
  adoptStack(stack);
  return stop;
}

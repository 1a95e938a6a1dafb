import { expect, test } from 'vitest';
import { supabaseCli } from '@/dev/localSupabase';
import { testPorts } from '@/dev/ports';

test('the pgTAP tests pass', () => {
  expect(supabaseCli(testPorts.api, 'test', 'db')).toContain('Result: PASS');
});

import type { SupabaseClient } from '@supabase/supabase-js';
import { nilId, request, requestAll } from '@/lib/request';
import { scenarioRowSchema, type ScenarioRow } from './rules/scenario';

/** All of a user's rows, the deleted ones too. */
export function fetchScenarios(client: SupabaseClient, userId: string) {
  return requestAll(client, scenarioRowSchema, (last, limit) =>
    client
      .from('rent_scenarios')
      .select()
      .eq('user_id', userId)
      .gt('id', last?.id ?? nilId)
      .order('id')
      .limit(limit),
  );
}

/** Offers a row and returns the one that the server kept: this one, or a later edit. */
export function upsertScenario(client: SupabaseClient, row: ScenarioRow) {
  return request(client, scenarioRowSchema, () =>
    client.from('rent_scenarios').upsert(scenarioRowSchema.parse(row)).select().single(),
  );
}

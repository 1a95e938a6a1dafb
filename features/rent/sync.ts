import type { SupabaseClient } from '@supabase/supabase-js';
import type { Collection } from '@/lib/deviceRecords';
import { isRefusal } from '@/lib/request';
import { sendStamped, stampAfter } from '@/lib/stamps';
import { fetchScenarios, upsertScenario } from './api';
import { noFigures } from './rules/figures';
import { isPending, type Scenario, type ScenarioRow } from './rules/scenario';

type Scenarios = Collection<Scenario>;
type Edit = Omit<ScenarioRow, 'updated_at' | 'deleted_at'>;

const synced = (row: ScenarioRow): Scenario => ({ ...row, sync_state: 'synced', based_on: row.updated_at });

function storePending(scenarios: Scenarios, edit: Edit, deleted: boolean) {
  const previous = scenarios.store.getState()[edit.id];
  const updated_at = stampAfter(previous?.updated_at);
  const based_on = previous?.based_on ?? null;
  return scenarios.put({
    [edit.id]: {
      ...edit,
      updated_at,
      deleted_at: deleted ? updated_at : null,
      sync_state: 'pending',
      based_on,
    },
  });
}

/** An edit goes to the device first, as pending. */
export const saveScenario = (scenarios: Scenarios, edit: Edit) => storePending(scenarios, edit, false);

/** Leaves a mark without the name or figures, which syncs like any edit. */
export const deleteScenario = (scenarios: Scenarios, { id, user_id }: Edit) =>
  storePending(scenarios, { id, user_id, name: '-', source_id: null, ...noFigures }, true);

/** Sends one scenario if it is pending, and adopts the row that the server kept. */
export async function uploadScenario(client: SupabaseClient, scenarios: Scenarios, id: string) {
  const sent = scenarios.store.getState()[id];
  if (!sent || !isPending(sent)) return;
  const kept = await sendStamped(client, upsertScenario, sent, sent.based_on);
  // Each edit is a new object, so one made during the upload stays pending.
  if (scenarios.store.getState()[id] === sent) await scenarios.put({ [id]: synced(kept) });
}

/** Rows go one at a time, so that one that is refused does not hold up the rest. */
export async function uploadPending(client: SupabaseClient, scenarios: Scenarios) {
  for (const { id } of Object.values(scenarios.store.getState()).filter(isPending)) {
    await uploadScenario(client, scenarios, id).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
  }
}

/** Takes the server's later rows. A pending row is settled by its own upload. */
export async function downloadScenarios(client: SupabaseClient, scenarios: Scenarios, userId: string) {
  const rows = await fetchScenarios(client, userId);
  const held = scenarios.store.getState();
  const later = rows.filter(
    ({ id, updated_at }) => !held[id] || (!isPending(held[id]) && updated_at > held[id].updated_at),
  );
  await scenarios.put(Object.fromEntries(later.map((row) => [row.id, synced(row)])));
}

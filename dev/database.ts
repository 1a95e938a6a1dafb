import { Client, type QueryResultRow } from 'pg';
import { currentStack } from './localSupabase';

/** Runs SQL on the local database as an admin would in the console, and returns the last statement's rows. */
export async function sql<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
  const client = new Client(currentStack().DB_URL);
  await client.connect();
  try {
    return [await client.query<Row>(text, values)].flat().at(-1)?.rows ?? [];
  } finally {
    await client.end();
  }
}

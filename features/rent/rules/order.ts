import type { Profit } from './profit';
import type { Scenario } from './scenario';

export const orders = ['edited', 'net', 'payback'] as const;

type Entry = { scenario: Pick<Scenario, 'updated_at'>; profit: Profit };

const keys: Record<(typeof orders)[number], (entry: Entry) => number> = {
  edited: ({ scenario }) => -Date.parse(scenario.updated_at),
  net: ({ profit }) => -profit.net,
  payback: ({ profit }) => profit.payback ?? Number.MAX_SAFE_INTEGER,
};

/** Best first: the latest edit, the highest net or the shortest payback. */
export const inOrder = <Item extends Entry>(entries: Item[], order: (typeof orders)[number]) =>
  [...entries].sort((a, b) => keys[order](a) - keys[order](b) || keys.edited(a) - keys.edited(b));

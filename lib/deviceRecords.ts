import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z, type ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseStored } from './schemas';
import { recordPrefix } from './storageKeys';

export type Disk = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

/** A named set of records that a user keeps on the device. */
export type CollectionSpec<Item> = {
  name: string;
  schema: ZodType<Item>;
  /** Whether the record holds work that the server does not have yet. */
  isUnsent?: (item: Item) => boolean;
};

export type Records<Item> = Readonly<Record<string, Item>>;

/** Changes show in `store` at once; the promises settle when they are on disk. */
export type Collection<Item> = {
  store: StoreApi<Records<Item>>;
  put: (items: Records<Item>) => Promise<void>;
  remove: (...ids: string[]) => Promise<void>;
};

export type DeviceRecords = Awaited<ReturnType<typeof openDeviceRecords>>;

// A stored value is `{"unsent":…,"item":…}`.
const isUnsent = (stored: string) => stored.startsWith('{"unsent":true');

/**
 * Loads what one user keeps on this device. Each record has its own key, so a write never touches
 * another record and no value nears Android's limit for a row.
 */
export async function openDeviceRecords(disk: Disk, userId: string) {
  const storedEntries = async () => {
    const keys = (await disk.getAllKeys()).filter((key) => key.startsWith(recordPrefix(userId)));
    return (await disk.multiGet(keys)).map(([key, value]) => [key, value ?? ''] as const);
  };
  const atOpening = await storedEntries();
  const collections = new Map<string, unknown>();
  let closed = false;

  function openCollection<Item>(spec: CollectionSpec<Item>): Collection<Item> {
    const prefix = `${recordPrefix(userId)}${spec.name}/`;
    const items: Record<string, Item> = {};
    const envelope = z.object({ item: spec.schema });
    for (const [key, stored] of atOpening) {
      // One unreadable record stays on disk as it is, and does not take the others with it.
      const item = key.startsWith(prefix) ? parseStored(envelope, stored)?.item : undefined;
      if (item !== undefined) items[key.slice(prefix.length)] = item;
    }
    const store = createStore<Records<Item>>(() => items);

    return {
      store,
      async put(changed) {
        const entries = Object.entries(changed);
        if (closed || entries.length === 0) return;
        store.setState(changed);
        await disk.multiSet(
          entries.map(([id, item]) => [
            prefix + id,
            JSON.stringify({ unsent: spec.isUnsent?.(item) ?? false, item }),
          ]),
        );
      },
      async remove(...ids) {
        if (closed || ids.length === 0) return;
        const rest = { ...store.getState() };
        for (const id of ids) delete rest[id];
        store.setState(rest, true);
        await disk.multiRemove(ids.map((id) => prefix + id));
      },
    };
  }

  return {
    collection<Item>(spec: CollectionSpec<Item>) {
      if (!collections.has(spec.name)) collections.set(spec.name, openCollection(spec));
      return collections.get(spec.name) as Collection<Item>;
    },

    countUnsent: async () => (await storedEntries()).filter(([, stored]) => isUnsent(stored)).length,

    /** Erases the records. Writes that come later, such as a late reply's, are dropped. */
    async close({ keepUnsent }: { keepUnsent: boolean }) {
      closed = true;
      const erased = (await storedEntries()).filter(([, stored]) => !(keepUnsent && isUnsent(stored)));
      if (erased.length > 0) await disk.multiRemove(erased.map(([key]) => key));
    },
  };
}

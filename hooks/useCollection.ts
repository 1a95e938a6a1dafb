import { t } from 'i18next';
import { useStore } from 'zustand';
import type { CollectionSpec } from '@/lib/deviceRecords';
import { showToast } from '@/store/toast';
import { useMember } from './useMember';

/** The signed-in user's collection, to write to. */
export const useCollection = <Item>(spec: CollectionSpec<Item>) => useMember().records.collection(spec);

export const useRecords = <Item>(spec: CollectionSpec<Item>) => useStore(useCollection(spec).store);

export const useRecord = <Item>(spec: CollectionSpec<Item>, id: string) =>
  useStore(useCollection(spec).store, (records) => records[id]);

/** Whether a write reached the disk. The user is told when it did not. */
export function stored(write: Promise<unknown>) {
  return write.then(
    () => true,
    () => {
      showToast({ tone: 'danger', message: t('common.storageFailed') });
      return false;
    },
  );
}

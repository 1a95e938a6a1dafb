import { t } from 'i18next';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { hideToast, showToast } from '@/store/toast';
import { blankRow, isUntouched, type SyrupRow } from './row';

export type EditedRow = SyrupRow & {
  key: number;
  /** Whether the optional fields are shown. They never fold again, so no value counts unseen. */
  unfolded: boolean;
};

let lastKey = 0;
const newRow = (): EditedRow => ({ ...blankRow, key: ++lastKey, unfolded: false });
const nothingTyped = () => ({ rows: [newRow()], weight: '' });

function createPrescription() {
  const store = createStore(nothingTyped);

  // Typing on ends the offer to undo, which would otherwise bring back the last patient.
  function change(typed: Partial<ReturnType<typeof nothingTyped>>) {
    hideToast();
    store.setState(typed);
  }

  function remove(rows: EditedRow[], message: string) {
    const before = store.getState();
    const rest = before.rows.filter((row) => !rows.includes(row));
    change(rest.length > 0 ? { rows: rest } : nothingTyped());
    if (rows.every(isUntouched)) return;
    showToast({ message, action: { label: t('common.undo'), onPress: () => store.setState(before) } });
  }

  const actions = {
    setWeight: (weight: string) => change({ weight }),
    editRow: (edited: EditedRow) =>
      change({ rows: store.getState().rows.map((row) => (row.key === edited.key ? edited : row)) }),
    addRow() {
      const row = newRow();
      change({ rows: [...store.getState().rows, row] });
      return row.key;
    },
    removeRow: (row: EditedRow) => remove([row], t('syrup.removed')),
    reset: () => remove(store.getState().rows, t('syrup.cleared')),
  };
  return { store, actions };
}

export type Prescription = ReturnType<typeof usePrescription>;

/** One patient's syrups and weight. They live in memory only. */
export function usePrescription() {
  const [{ store, actions }] = useState(createPrescription);
  return { ...useStore(store), ...actions };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showToast } from '@/store/toast';
import { blankRow, isUntouched, type SyrupRow } from './row';

export type EditedRow = SyrupRow & {
  key: number;
  /** Whether the optional fields are shown. They never fold again, so no value counts unseen. */
  unfolded: boolean;
};

let lastKey = 0;
const newRow = (): EditedRow => ({ ...blankRow, key: ++lastKey, unfolded: false });
const newPrescription = () => ({ rows: [newRow()], weight: '' });

export type Prescription = ReturnType<typeof usePrescription>;

/** One patient's syrups and weight. They live in memory only. */
export function usePrescription() {
  const { t } = useTranslation();
  const [state, setState] = useState(newPrescription);

  // Typing on ends the offer to undo, which would otherwise bring back the last patient.
  const change = (update: (current: typeof state) => Partial<typeof state>) => {
    hideToast();
    setState((current) => ({ ...current, ...update(current) }));
  };

  function remove(rows: EditedRow[], message: string) {
    const rest = state.rows.filter((row) => !rows.includes(row));
    change(() => (rest.length > 0 ? { rows: rest } : newPrescription()));
    if (!rows.every(isUntouched))
      showToast({ message, action: { label: t('common.undo'), onPress: () => setState(state) } });
  }

  return {
    ...state,
    setWeight: (weight: string) => change(() => ({ weight })),
    editRow: (edited: EditedRow) =>
      change(({ rows }) => ({ rows: rows.map((row) => (row.key === edited.key ? edited : row)) })),
    addRow() {
      const row = newRow();
      change(({ rows }) => ({ rows: [...rows, row] }));
      return row.key;
    },
    removeRow: (row: EditedRow) => remove([row], t('syrup.removed')),
    reset: () => remove(state.rows, t('syrup.cleared')),
  };
}

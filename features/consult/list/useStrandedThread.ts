import { useStore } from 'zustand';
import type { Summary } from '../rules/consultation';
import { isRefused } from '../rules/outgoing';
import { useDevice } from '../useDevice';

/** The id of a thread that has left the list while the user's unsent words for it are still here. */
export function useStrandedThread(all: Summary[] | undefined) {
  const { outbox, drafts } = useDevice();
  const isGone = (id: string) => all?.every((summary) => summary.id !== id);
  const withMessage = useStore(outbox.store, (messages) =>
    Object.values(messages).find((message) => isRefused(message) && isGone(message.consultation_id)),
  );
  const withDraft = useStore(drafts.store, (texts) =>
    Object.keys(texts).find((id) => texts[id]?.trim() && isGone(id)),
  );
  return withMessage?.consultation_id ?? withDraft;
}

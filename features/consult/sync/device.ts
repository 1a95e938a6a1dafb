import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DeviceRecords, Records } from '@/lib/deviceRecords';
import { summarySchema, threadSchema, type Thread } from '../rules/consultation';
import { outgoingSchema } from '../rules/outgoing';

const questionDraftSchema = z.object({
  /** The consultation's id to be. Every attempt sends the same one. */
  id: z.string(),
  typed: z.object({
    region: z.string(),
    site_type: z.string(),
    budget: z.string(),
    question: z.string(),
    scenario_id: z.string().nullable(),
  }),
  /** Once Send has been pressed, the server may have this very text, or one from before an edit. */
  sinceFirstSend: z.enum(['unchanged', 'edited']).optional(),
});

/** All that one user's device holds of their consultations. */
export function openDevice(records: DeviceRecords, userId: string) {
  const savedList = records.collection({ name: 'consultList', schema: summarySchema.array() });
  const savedThreads = records.collection({ name: 'consultThreads', schema: threadSchema });
  return {
    userId,
    // Screens read these two, which hold all that was loaded. The disk keeps a bounded part.
    list: createStore(() => ({ all: savedList.store.getState().all })),
    /** Null for a thread that the server no longer shows to this user. */
    threads: createStore<Records<Thread | null>>(savedThreads.store.getState),
    savedList,
    savedThreads,
    /** The last load of each thread, for the next one to wait for. */
    loads: new Map<string, Promise<unknown>>(),
    outbox: records.collection({
      name: 'consultOutbox',
      schema: outgoingSchema,
      isUnsent: ({ state }) => state !== 'sent',
    }),
    drafts: records.collection({
      name: 'consultDrafts',
      schema: z.string(),
      isUnsent: (text) => /\S/.test(text),
    }),
    question: records.collection({
      name: 'consultQuestion',
      schema: questionDraftSchema,
      isUnsent: ({ typed }) => /\S/.test(typed.region + typed.budget + typed.question),
    }),
    /** How far each thread was read here, until the server's list says the same. */
    reads: records.collection({
      name: 'consultReads',
      schema: z.object({ upTo: z.number(), sent: z.boolean() }),
    }),
  };
}

export type Device = ReturnType<typeof openDevice>;

/** For a write that a restart can do without: on a full disk, messages must still come and go. */
export const ifRoom = (write: Promise<void>) => write.catch(() => undefined);

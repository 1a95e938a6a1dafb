import { z } from 'zod';
import { characterCount, stamp, storableText } from '@/lib/schemas';
import { maxTextLength } from './consultation';

const refusalSchema = z.enum(['closed', 'gone', 'invalid']);
/** Why the server will never take a message. */
export type Refusal = z.infer<typeof refusalSchema>;

/** A message of the user's that is not in the thread yet. `delayed` follows a failed attempt. */
export const outgoingSchema = z.object({
  id: z.string(),
  consultation_id: z.string(),
  body: z.string(),
  queued_at: stamp,
  state: z.enum(['sending', 'delayed', 'sent', ...refusalSchema.options]),
});
export type Outgoing = z.infer<typeof outgoingSchema>;

export const isWaiting = ({ state }: Outgoing) => state === 'sending' || state === 'delayed';
export const isRefused = (message: Outgoing) => !isWaiting(message) && message.state !== 'sent';

export const inQueueOrder = (outbox: Readonly<Record<string, Outgoing>>) =>
  Object.values(outbox).sort((a, b) => Date.parse(a.queued_at) - Date.parse(b.queued_at));

/** What would be sent of the typed text, and whether it can be. */
export function readDraft(typed: string) {
  const body = storableText(typed).trim();
  const length = characterCount(body);
  return { body, length, sendable: length > 0 && length <= maxTextLength };
}

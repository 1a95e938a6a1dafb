import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { currentStack } from './localSupabase';

const inboxSchema = z.object({
  messages: z.array(z.object({ To: z.array(z.object({ Address: z.string() })), Snippet: z.string() })),
});

/** Every sign-in code that the local Supabase has mailed, oldest first. */
export async function mailedCodes() {
  const { mailLog, INBUCKET_URL } = currentStack();
  if (mailLog) {
    const log = await readFile(mailLog, 'utf8');
    return [...log.matchAll(/^To: (\S+)$.+?code\D{1,6}(\d{6,10})/gms)].map(([, email, code]) => ({
      email,
      code,
    }));
  }
  const inbox = await fetch(`${INBUCKET_URL}/api/v1/messages?limit=1000`);
  return inboxSchema
    .parse(await inbox.json())
    .messages.map(({ To, Snippet }) => ({ email: To[0]?.Address, code: /\d{6,10}/.exec(Snippet)?.[0] }))
    .reverse();
}

/** The code that `ask` has mailed to the address. */
export async function codeFor(email: string, ask: () => Promise<unknown>) {
  const codes = async () => (await mailedCodes()).filter((mail) => mail.email === email);
  const earlier = (await codes()).length;
  await ask();
  for (let tries = 0; tries < 300; tries++) {
    const code = (await codes())[earlier]?.code;
    if (code) return code;
    await setTimeout(50);
  }
  throw new Error(`No code was mailed to ${email}.`);
}

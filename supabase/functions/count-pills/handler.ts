import { Buffer } from 'node:buffer';
import { corsHeaders } from '@supabase/supabase-js/cors';
import { COUNT_ERROR_STATUS, type CountErrorReply, type CountMode, type CountReply } from './contract.ts';
import { CountError } from './countError.ts';
import { parseMode } from './parseMode.ts';
import { checkByteCount } from './photo/checkJpeg.ts';

export type Counter = (jpeg: Uint8Array, mode: CountMode) => Promise<CountReply>;

/** Throws a `CountError` unless the bearer of the token may count now. */
export type Gate = (token: string) => Promise<void>;

/** Stops reading at the limit, whatever length the request declared. */
async function readPhoto(request: Request): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let length = 0;
  await request.body?.pipeTo(
    new WritableStream({
      write(chunk) {
        checkByteCount((length += chunk.length));
        chunks.push(chunk);
      },
    }),
  );
  return Buffer.concat(chunks);
}

function refusal({ code, message }: CountError): Response {
  const reply: CountErrorReply = { error: code, message };
  return Response.json(reply, { status: COUNT_ERROR_STATUS[code], headers: corsHeaders });
}

export const createHandler = (admit: Gate, count: Counter) => async (request: Request) => {
  if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: corsHeaders });
  try {
    if (request.method !== 'POST') throw new CountError('method_not_allowed', 'Send the photo with POST.');
    const jpeg = await readPhoto(request);
    const mode = parseMode(new URL(request.url).searchParams.get('mode'));
    const token = /^Bearer (.+)$/i.exec(request.headers.get('Authorization') ?? '')?.[1];
    if (!token) throw new CountError('unauthorized', "Send a member's token as the bearer.");
    await admit(token);
    return Response.json(await count(jpeg, mode), { headers: corsHeaders });
  } catch (error) {
    if (error instanceof CountError) return refusal(error);
    console.error(error);
    return refusal(new CountError('internal', 'Counting failed.'));
  }
};

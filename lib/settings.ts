import { z } from 'zod';

const parsed = z
  .object({
    EXPO_PUBLIC_SUPABASE_URL: z.url({ protocol: /^https?$/ }),
    EXPO_PUBLIC_SUPABASE_KEY: z.string().trim().min(1),
  })
  // Expo inlines each setting only where it is spelled out in full.
  .safeParse({
    EXPO_PUBLIC_SUPABASE_URL: process.env.EXPO_PUBLIC_SUPABASE_URL,
    EXPO_PUBLIC_SUPABASE_KEY: process.env.EXPO_PUBLIC_SUPABASE_KEY,
  });

/** The names of the settings that this build lacks. */
export const missingSettings = parsed.error?.issues.map((issue) => String(issue.path[0])) ?? [];

export function supabaseSettings() {
  if (!parsed.success) throw new Error(`Missing settings: ${missingSettings.join(', ')}`);
  return { url: parsed.data.EXPO_PUBLIC_SUPABASE_URL, key: parsed.data.EXPO_PUBLIC_SUPABASE_KEY };
}

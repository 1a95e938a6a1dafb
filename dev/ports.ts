// Below the range that systems hand out to outgoing connections.
const api = Number(process.env.SUPABASE_PORT ?? 24321);

/** Tests have a Supabase of their own, so they never touch what was made under `npm start`. */
export const testPorts = { api, web: api + 8 };
export const startPorts = { api: 54321 };

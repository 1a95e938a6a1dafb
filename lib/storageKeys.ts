/** The Supabase session, in the secure store. */
export const sessionKey = 'yaksem.session';
/** Who is signed in, so that the app can open without asking the server. */
export const userKey = 'yaksem/user';
export const languageKey = 'yaksem/language';
/** Each record of a user is stored under `<this><collection>/<id>`. */
export const recordPrefix = (userId: string) => `yaksem/v1/${userId}/`;

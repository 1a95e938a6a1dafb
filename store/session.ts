import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { openDeviceRecords, type DeviceRecords } from '@/lib/deviceRecords';
import { parseStored } from '@/lib/schemas';
import { secureStore } from '@/lib/secureStore';
import { sessionKey, userKey } from '@/lib/storageKeys';
import { supabase } from '@/lib/supabase';

const userSchema = z.object({ id: z.string(), email: z.string() });
type User = z.infer<typeof userSchema>;
export type Member = User & { records: DeviceRecords };

/** Why a session ended: the user signed out or left a sign-in half done, the server refused it, or the account is gone. */
type Ending = 'signedOut' | 'left' | 'refused' | 'deleted';

export const useSession = create<{ member: Member | null; ending?: Ending }>(() => ({ member: null }));

async function open(user: User) {
  const records = await openDeviceRecords(AsyncStorage, user.id);
  useSession.setState({ member: { ...user, records }, ending: undefined });
}

export async function beginSession(user: User) {
  await AsyncStorage.setItem(userKey, JSON.stringify(user));
  await open(user);
}

/** Opens as the last user without asking the server, which can take half a minute when offline. */
export async function restoreSession() {
  const user = parseStored(userSchema, await AsyncStorage.getItem(userKey));
  if (user) await open(user);
}

const revokeWaitMs = 3000;

/** Signs out and clears the device. Unsent work that the user was not asked about waits for their return. */
export async function endSession(ending: Ending) {
  const { member } = useSession.getState();
  if (!member) return;
  useSession.setState({ member: null, ending });
  await AsyncStorage.removeItem(userKey);
  await member.records.close({ keepUnsent: ending === 'refused' || ending === 'left' });
  if (ending !== 'refused' && onlineManager.isOnline()) {
    const timeUp = new Promise((resolve) => setTimeout(resolve, revokeWaitMs));
    await Promise.race([supabase().auth.signOut({ scope: 'local' }), timeUp]);
  }
  // The SDK keeps the session when it cannot reach the server.
  if (!useSession.getState().member) await secureStore.removeItem(sessionKey);
}

/** Keeps the token fresh in the foreground, and ends the session once the server has refused it. */
export function watchSession() {
  const { auth } = supabase();
  const { data } = auth.onAuthStateChange((_event, session) => {
    const { member } = useSession.getState();
    // Another browser tab has signed in as someone else. This one steps out, and leaves them signed in.
    if (session && member && session.user.id !== member.id)
      useSession.setState({ member: null, ending: 'refused' });
    if (session) return;
    // An unreachable server also gives no session, but only a refusal takes it out of the store.
    void secureStore.getItem(sessionKey).then((stored) => (stored ? undefined : endSession('refused')));
  });
  const stopWatchingFocus = focusManager.subscribe((focused) => {
    void (focused ? auth.startAutoRefresh() : auth.stopAutoRefresh());
  });
  return () => {
    data.subscription.unsubscribe();
    stopWatchingFocus();
  };
}

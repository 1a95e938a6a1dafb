import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as Keychain from 'react-native-keychain';
import { WebSocket } from 'ws';
import { secureStore } from '@/lib/secureStore';
import { sessionKey } from '@/lib/storageKeys';
import { useSession } from '@/store/session';

jest.mock('expo-video', () => ({}));
jest.mock('@/lib/settings', () => ({
  missingSettings: [],
  supabaseSettings: () => ({ url: 'http://127.0.0.1:1', key: 'key' }),
}));

const user = { id: '00000000-0000-4000-8000-000000000001' };
const replies: Record<string, unknown> = {
  verify: { access_token: 'access', refresh_token: 'secret-refresh-token', expires_in: 3600, user },
  profiles: [
    {
      ...user,
      display_name: 'Test member',
      role: 'pharmacist',
      requested_role: 'pharmacist',
      deletion_requested_at: null,
    },
  ],
};

test('the whole app signs in, keeps the session in the keychain alone, reopens offline and signs out', async () => {
  const fetch = jest.fn(async (url: string) =>
    Response.json(replies[new URL(url).pathname.split('/')[3]] ?? []),
  );
  Object.assign(globalThis, { WebSocket, fetch });

  const app = renderRouter('./app');
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'member@example.com');
  fireEvent.press(screen.getByLabelText('Send code'));
  fireEvent.changeText(await screen.findByLabelText('One-time code'), '123456');
  fireEvent.press(screen.getByLabelText('Sign in'));

  // iOS draws this key above a number pad.
  expect((await screen.findByLabelText('mL per dose')).props).toMatchObject({
    inputMode: 'decimal',
    enterKeyHint: 'next',
    inputAccessoryViewButtonLabel: 'Next',
  });
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    sessionKey,
    expect.stringContaining('secret-refresh-token'),
    expect.objectContaining({ storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH }),
  );
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'secret-refresh-token',
  );

  app.unmount();
  useSession.setState({ member: null });
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  renderRouter('./app', { initialUrl: '/me' });
  const signOut = await screen.findByText('Sign out');
  act(() => onlineManager.setOnline(false));
  fireEvent.press(signOut);
  fireEvent.press(await screen.findByLabelText('Sign out'));
  await screen.findByLabelText('E-mail address');
  await waitFor(async () => expect(await secureStore.getItem(sessionKey)).toBeNull());
}, 300_000);

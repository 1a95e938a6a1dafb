import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { localClient, newEmail, newMember, signIn } from '@/dev/members';
import { fetchProfile } from './api';

test('a member can neither change their role nor read another profile', async () => {
  const [member, other] = [await newMember(), await newMember()];
  const { error } = await member.client.from('profiles').update({ role: 'admin' }).eq('id', member.id);
  expect(error?.code).toBe('42501');
  expect(await fetchProfile(member.client, member.id)).toMatchObject({ role: 'pharmacist' });
  expect(await fetchProfile(member.client, other.id)).toBeNull();
});

test('a password registered for an address before its owner signs in opens nothing', async () => {
  const credentials = { email: newEmail(), password: 'set-by-a-stranger' };
  expect((await localClient().auth.signUp(credentials)).data.session).toBeNull();
  await signIn(credentials.email);
  const { data, error } = await localClient().auth.signInWithPassword(credentials);
  expect([data.session, error?.status]).toEqual([null, 400]);
});

test.each(['confirmation', 'magic_link'])('the %s mail has a code and no link', (mail) => {
  const config = readFileSync('supabase/config.toml', 'utf8');
  const [, path] = new RegExp(`template\\.${mail}\\][^[]*content_path = "(.+)"`).exec(config) ?? [];
  expect(readFileSync(path, 'utf8').match(/\{\{.+?\}\}/g)).toEqual(['{{ .Token }}']);
});

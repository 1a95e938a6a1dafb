import { PortalProvider } from '@gorhom/portal';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { Toaster } from '@/components/ui/Toaster';
import { profileCollection, type Profile } from '@/features/account/profile';
import { MemberContext } from '@/hooks/useMember';
import { openDeviceRecords } from '@/lib/deviceRecords';
import { memoryDisk } from './memoryDisk';

/** Renders a screen under jest-expo for a signed-in member. Timers are fake from here on. */
export async function renderAsMember(screen: ReactElement, role: Profile['role'] = 'pharmacist') {
  const id = '00000000-0000-4000-8000-000000000001';
  const member = { id, email: 'member@example.com', records: await openDeviceRecords(memoryDisk(), id) };
  await member.records.collection(profileCollection).put({
    [id]: {
      id,
      role,
      display_name: 'Test member',
      requested_role: 'pharmacist',
      deletion_requested_at: null,
    },
  });
  const queries = new QueryClient({ defaultOptions: { queries: { retry: false } } });

  renderRouter({
    index: () => (
      <MemberContext value={member}>
        <QueryClientProvider client={queries}>
          <PortalProvider>{screen}</PortalProvider>
          <Toaster />
        </QueryClientProvider>
      </MemberContext>
    ),
  });
  return member;
}

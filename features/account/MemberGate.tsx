import { PortalProvider } from '@gorhom/portal';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { MemberContext } from '@/hooks/useMember';
import { useSession, watchSession, type Member } from '@/store/session';
import { hideToast } from '@/store/toast';
import { useProfileRefresh, useStoredProfile } from './useProfile';
import { WelcomeScreen } from './WelcomeScreen';

/** Lets a signed-in user with a name through. Each user gets a new tree, so nothing crosses accounts. */
export function MemberGate({ children }: { children: ReactNode }) {
  const { member } = useSession();
  if (!member) return null;
  return (
    <MemberScope key={member.id} member={member}>
      <ProfileGate>{children}</ProfileGate>
      <AfterFirstFrame>
        <AccountSync />
      </AfterFirstFrame>
    </MemberScope>
  );
}

function MemberScope({ member, children }: { member: Member; children: ReactNode }) {
  const [queries] = useState(
    () =>
      new QueryClient({
        // The SDK repeats failed reads itself, and a change made offline should fail, not wait unseen.
        defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
      }),
  );
  useEffect(
    () => () => {
      queries.clear();
      hideToast();
    },
    [queries],
  );

  return (
    <MemberContext value={member}>
      <QueryClientProvider client={queries}>
        <PortalProvider>{children}</PortalProvider>
      </QueryClientProvider>
    </MemberContext>
  );
}

function ProfileGate({ children }: { children: ReactNode }) {
  return useStoredProfile()?.display_name ? children : <WelcomeScreen />;
}

function AccountSync() {
  useEffect(() => watchSession(), []);
  useProfileRefresh();
  return null;
}

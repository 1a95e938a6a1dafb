import { createContext, useContext } from 'react';
import type { Member } from '@/store/session';

export const MemberContext = createContext<Member | null>(null);

/** The signed-in user. Every screen under `app/(member)` has one. */
export function useMember() {
  const member = useContext(MemberContext);
  if (!member) throw new Error('useMember needs a signed-in user.');
  return member;
}

import { createContext, useContext } from 'react';
import type { Member } from '@/store/session';

export const MemberContext = createContext<Member | null>(null);

/** The signed-in user. Every screen under `app/(member)` has one. */
export function useMember() {
  const member = useContext(MemberContext);
  if (!member) throw new Error('useMember needs a signed-in user.');
  return member;
}

/** Makes a hook for a value that lives in memory for one member's session, so the next account never sees it. */
export function perMember<Value>(create: (member: Member) => Value) {
  const values = new WeakMap<Member, Value>();
  return function useValue() {
    const member = useMember();
    const value = values.get(member) ?? create(member);
    values.set(member, value);
    return value;
  };
}

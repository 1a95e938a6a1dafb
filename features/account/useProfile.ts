import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { stored, useCollection, useRecord } from '@/hooks/useCollection';
import { useMember } from '@/hooks/useMember';
import { supabase } from '@/lib/supabase';
import { endSession, useSession } from '@/store/session';
import { fetchProfile, updateProfile } from './api';
import { profileCollection, type Profile, type ProfileChange } from './profile';

const queryKey = ['profile'];

export const useStoredProfile = () => useRecord(profileCollection, useMember().id);

const awaitsRole = (profile: Profile) =>
  profile.role === 'pharmacist' && profile.requested_role === 'advisor';

/** The signed-in user's profile, as last read. It is there offline too. */
export function useProfile() {
  const profile = useStoredProfile();
  if (!profile) throw new Error('useProfile needs a screen inside MemberGate.');
  return { ...profile, awaitsAdvisorRole: awaitsRole(profile) };
}

/** Keeps the stored profile current, so that a granted role or a deleted account shows by itself. */
export function useProfileRefresh() {
  const member = useMember();
  const profiles = useCollection(profileCollection);
  return useQuery({
    queryKey,
    async queryFn({ signal }) {
      const profile = await fetchProfile(supabase(), member.id);
      if (signal.aborted) return profile;
      if (profile) await stored(profiles.put({ [member.id]: profile }));
      else if (useSession.getState().member === member) await endSession('deleted');
      return profile;
    },
    refetchInterval: ({ state }) => (state.data && awaitsRole(state.data) ? 10_000 : 60_000),
  });
}

export function useProfileChange() {
  const { id } = useMember();
  const profiles = useCollection(profileCollection);
  const queries = useQueryClient();
  return useMutation({
    async mutationFn(change: ProfileChange) {
      const profile = await updateProfile(supabase(), id, change);
      // A read that began before the change would put the old profile back.
      await queries.cancelQueries({ queryKey });
      await stored(profiles.put({ [id]: profile }));
    },
  });
}

import type { TFunction } from 'i18next';
import { z } from 'zod';
import { stamp, userText } from '@/lib/schemas';

export const requestableRoles = ['pharmacist', 'advisor'] as const;

export const profileSchema = z.object({
  id: z.string(),
  /** None yet means a first sign-in. */
  display_name: z.string().nullable(),
  role: z.enum([...requestableRoles, 'admin']),
  requested_role: z.enum(requestableRoles),
  deletion_requested_at: stamp.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;
export type ProfileChange = Partial<Omit<Profile, 'id' | 'role'>>;

export const profileCollection = { name: 'profile', schema: profileSchema };

const maxNameLength = 40;

export const profileFormSchema = (t: TFunction) =>
  z.object({
    display_name: userText(maxNameLength, {
      empty: t('account.profile.nameNeeded'),
      tooLong: t('common.tooLong', { max: maxNameLength }),
    }),
    requested_role: profileSchema.shape.requested_role,
  });

const deletionDays = 30;

/** The latest time by which an admin deletes the account. */
export const deletionDue = (requestedAt: string) =>
  new Date(requestedAt).getTime() + deletionDays * 24 * 60 * 60 * 1000;

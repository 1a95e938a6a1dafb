import type { TFunction } from 'i18next';
import { z } from 'zod';

export const codeLength = { min: 6, max: 10 };
export const resendSeconds = 60;

export const emailFormSchema = (t: TFunction) =>
  z.object({
    email: z
      .string()
      .normalize('NFKC')
      .trim()
      .toLowerCase()
      .pipe(z.email(t('account.signIn.badEmail'))),
  });

/** The digits of a typed or pasted code. */
export const readCode = (typed: string) =>
  typed.normalize('NFKC').replace(/\D/g, '').slice(0, codeLength.max);

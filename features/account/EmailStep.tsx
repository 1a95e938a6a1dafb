import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { supabase } from '@/lib/supabase';
import { useSession } from '@/store/session';
import { sendCode, type SignInProblem } from './api';
import { HeroScreen } from './HeroScreen';
import { emailFormSchema } from './signInRules';

export function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { ending } = useSession();
  const [problem, setProblem] = useState<SignInProblem>();
  const form = useForm({ resolver: zodResolver(emailFormSchema(t)), defaultValues: { email } });

  const send = form.handleSubmit(async (values) => {
    const refusal = await sendCode(supabase(), values.email);
    setProblem(refusal);
    if (!refusal) onSent(values.email);
  });

  return (
    <HeroScreen title={t('account.signIn.title')}>
      {(ending === 'refused' || ending === 'deleted') && (
        <Notice message={t(`account.signIn.ended.${ending}`)} />
      )}
      <FormField
        control={form.control}
        name="email"
        label={t('account.signIn.email')}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => send()}
      />
      {problem && (
        <Notice
          tone="danger"
          message={t(`account.signIn.problems.${problem}`)}
          action={
            problem === 'tooSoon'
              ? {
                  label: t('account.signIn.haveCode'),
                  onPress: form.handleSubmit((values) => onSent(values.email)),
                }
              : undefined
          }
        />
      )}
      <Button
        label={t(problem === 'unreachable' ? 'common.retry' : 'account.signIn.sendCode')}
        busy={form.formState.isSubmitting}
        onPress={send}
      />
      <Text variant="detail" color="muted" align="center">
        {t('account.signIn.noPassword')}
      </Text>
    </HeroScreen>
  );
}

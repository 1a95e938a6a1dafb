import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CodeBoxes } from '@/components/ui/CodeBoxes';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/lib/format';
import { supabase } from '@/lib/supabase';
import { beginSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { sendCode, verifyCode, type SignInProblem } from './api';
import { HeroScreen } from './HeroScreen';
import { codeLength, readCode, resendSeconds } from './signInRules';
import { useCountdown } from './useCountdown';

type Outcome = { problem?: SignInProblem | 'shortCode'; retry?: () => void };

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [{ problem, retry }, setOutcome] = useState<Outcome>({});
  const [verifying, startVerifying] = useTransition();
  const [resending, startResending] = useTransition();
  const wait = useCountdown(resendSeconds);

  function verify() {
    if (verifying) return;
    if (code.length < codeLength.min) return setOutcome({ problem: 'shortCode' });
    startVerifying(async () => {
      const reply = await verifyCode(supabase(), email, code);
      setOutcome({ problem: reply.problem, retry: verify });
      if (reply.userId) await beginSession({ id: reply.userId, email });
    });
  }

  function resend() {
    startResending(async () => {
      const refusal = await sendCode(supabase(), email);
      setOutcome({ problem: refusal, retry: resend });
      if (refusal) return;
      setCode('');
      wait.restart();
      showToast({ message: t('account.signIn.resent') });
    });
  }

  return (
    <HeroScreen title={t('account.signIn.enterCode')}>
      <Column gap="sm">
        <Row spread>
          <Text variant="detail" color="muted">
            {t('account.signIn.sentTo', { email })}
          </Text>
          <Button variant="link" small label={t('account.signIn.change')} onPress={onChangeEmail} />
        </Row>
        <CodeBoxes
          label={t('account.signIn.code')}
          boxes={codeLength.min}
          value={code}
          invalid={problem === 'wrongCode' || problem === 'shortCode'}
          onChangeText={(typed) => {
            setCode(readCode(typed));
            setOutcome({});
          }}
          onSubmit={verify}
        />
      </Column>
      {problem && (
        <Notice
          tone="danger"
          message={t(`account.signIn.problems.${problem}`)}
          action={
            problem === 'unreachable' && retry ? { label: t('common.retry'), onPress: retry } : undefined
          }
        />
      )}
      <Button label={t('account.signIn.title')} busy={verifying} onPress={verify} />
      {wait.left > 0 ? (
        <Text variant="detail" color="muted" align="center" tabular>
          {t('account.signIn.resendIn', { time: formatClock(wait.left) })}
        </Text>
      ) : (
        <Button variant="link" small label={t('account.signIn.resend')} busy={resending} onPress={resend} />
      )}
    </HeroScreen>
  );
}

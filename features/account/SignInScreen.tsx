import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return sent ? (
    <CodeStep email={email} onChangeEmail={() => setStep({ email, sent: false })} />
  ) : (
    <EmailStep email={email} onSent={(address) => setStep({ email: address, sent: true })} />
  );
}

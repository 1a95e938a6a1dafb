import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { endSession } from '@/store/session';

export function SignOutSheet({ unsent, onClose }: { unsent: number; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t(unsent ? 'account.signOut.anyway' : 'account.signOut.action')}
      onConfirm={() => endSession('signedOut')}
      onClose={onClose}
    >
      {unsent > 0 && <Notice tone="warning" message={t('account.signOut.unsent', { count: unsent })} />}
    </ConfirmSheet>
  );
}

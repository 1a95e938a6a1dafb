import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Body, Screen } from '@/components/ui/Screen';
import { goBack, TopBar } from '@/components/ui/TopBar';
import { ProfileForm, useProfileForm } from './ProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  const saved = form.change.isSuccess;
  useEffect(() => {
    if (saved) goBack('/me');
  }, [saved]);

  return (
    <Screen>
      <TopBar back="/me" title={t('account.editProfile')} />
      <Body>
        <ProfileForm form={form} submitLabel={t('common.save')} />
      </Body>
      <LeaveGuard unsaved={form.edited && !saved} />
    </Screen>
  );
}

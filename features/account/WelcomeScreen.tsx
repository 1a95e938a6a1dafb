import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { endSession } from '@/store/session';
import { HeroScreen } from './HeroScreen';
import { ProfileForm, useProfileForm } from './ProfileForm';
import { useProfileRefresh, useStoredProfile } from './useProfile';

/** Follows the code: waits for the profile, and asks a new user for a name and a role. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const profile = useStoredProfile();
  const { isError, isPaused, refetch } = useProfileRefresh();
  return (
    <HeroScreen title={t('account.welcome.title')}>
      {profile ? (
        <FirstProfile />
      ) : isError || isPaused ? (
        <Notice
          tone="danger"
          message={t('account.signIn.problems.unreachable')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      ) : (
        <Skeleton cards={1} />
      )}
      <Button
        variant="link"
        small
        label={t('account.welcome.otherAddress')}
        onPress={() => endSession('left')}
      />
    </HeroScreen>
  );
}

function FirstProfile() {
  const { t } = useTranslation();
  return <ProfileForm form={useProfileForm()} submitLabel={t('account.welcome.continue')} />;
}

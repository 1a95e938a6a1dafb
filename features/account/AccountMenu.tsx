import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';
import { languageNames, languageSchema } from '@/lib/i18n';
import { DeletionNotice, DeletionSheet } from './Deletion';
import { LanguageSheet } from './LanguageSheet';
import { SignOutSheet } from './SignOutSheet';
import { useProfile } from './useProfile';

export function AccountMenu() {
  const { t, i18n } = useTranslation();
  const { records } = useMember();
  const { deletion_requested_at } = useProfile();
  const [sheet, setSheet] = useState<ReactNode>();
  const close = () => setSheet(undefined);

  return (
    <>
      {deletion_requested_at && <DeletionNotice requestedAt={deletion_requested_at} />}
      <SectionLabel title={t('account.settings')} />
      <ListGroup>
        <ListRow
          icon="create-outline"
          label={t('account.editProfile')}
          onPress={() => router.push('/profile')}
        />
        <ListRow
          icon="language-outline"
          label={t('account.language')}
          detail={languageNames[languageSchema.parse(i18n.language)]}
          onPress={() => setSheet(<LanguageSheet onClose={close} />)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          label={t('account.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="ribbon-outline"
          label={t('account.credits.title')}
          onPress={() => router.push('/credits')}
        />
      </ListGroup>
      <SectionLabel title={t('account.account')} />
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          label={t('account.signOut.action')}
          onPress={async () =>
            setSheet(<SignOutSheet unsent={await records.countUnsent()} onClose={close} />)
          }
        />
        {!deletion_requested_at && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            label={t('account.deletion.action')}
            onPress={() => setSheet(<DeletionSheet onClose={close} />)}
          />
        )}
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        {t('common.appName')} {Constants.expoConfig?.version}
      </Text>
      {sheet}
    </>
  );
}

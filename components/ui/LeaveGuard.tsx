import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a screen with unsaved changes is left, or its browser tab closed. */
export function LeaveGuard({ unsaved, onDiscard }: { unsaved: boolean; onDiscard?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useUnloadWarning(unsaved);

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(undefined)}
    />
  );
}

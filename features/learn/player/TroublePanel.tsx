import { onlineManager, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { supabase } from '@/lib/supabase';
import { useColors } from '@/styles/theme';
import { isServerInReach } from '../api';
import { Panel } from './Panel';

const icons = { offline: 'cloud-offline-outline', unplayable: 'videocam-off-outline' } as const;

// A player's error does not say whose fault it was. If our own server answers, it is the link's.
const findCause = async () =>
  onlineManager.isOnline() && (await isServerInReach(supabase())) ? 'unplayable' : 'offline';

export function TroublePanel({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { bright } = useColors();
  // Asked once for each failure: a connection that returns does not make the link dead.
  const { data: cause } = useQuery({
    queryKey: ['videoTrouble', useId()],
    queryFn: findCause,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  if (!cause)
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={bright}
        style={StyleSheet.absoluteFill}
      />
    );
  return (
    <Panel
      icon={icons[cause]}
      tone="warning"
      title={t(`learn.trouble.${cause}.title`)}
      message={t(`learn.trouble.${cause}.message`)}
    >
      <Button small variant="onBrand" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Panel>
  );
}

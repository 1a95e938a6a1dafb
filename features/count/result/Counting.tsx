import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Body, Pinned } from '@/components/ui/Screen';
import { SideBySide } from '@/components/ui/SideBySide';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { goBack, TopBar } from '@/components/ui/TopBar';
import { useColors } from '@/styles/theme';
import { COUNT_LIMITS } from '@/supabase/functions/count-pills/contract';
import { timeLimitSeconds, type CountFailure } from '../api';
import { photoColors } from '../photo/colors';
import { TrayPhoto } from '../photo/TrayPhoto';
import type { Shot } from '../rules/tray';
import { useAnnouncement } from './useAnnouncement';
import { useCounting } from './useCounting';

/** The photo while it is being counted, or why it was not. */
export function Counting({ shot }: { shot: Shot }) {
  const { t } = useTranslation();
  const { failure, retry } = useCounting(shot);
  return (
    <>
      <TopBar back="/count" title={t('count.result.title')} />
      <View style={styles.photo}>
        <TrayPhoto uri={shot.photo.uri} />
      </View>
      <Body style={styles.status} tabIndex={0}>
        {failure ? <Failure failure={failure} /> : <Waiting />}
      </Body>
      <Pinned bottom>
        <SideBySide>
          <Button
            variant={failure === 'badPhoto' ? 'primary' : 'outline'}
            label={t(failure ? 'count.result.again' : 'common.cancel')}
            onPress={() => goBack('/count')}
          />
          {failure && failure !== 'badPhoto' && (
            <Button
              icon="refresh"
              label={t('common.retry')}
              disabled={failure === 'offline'}
              onPress={retry}
            />
          )}
        </SideBySide>
      </Pinned>
    </>
  );
}

function Waiting() {
  const { t } = useTranslation();
  return (
    <Column role="status" gap="md" style={styles.waiting}>
      <ActivityIndicator size="large" color={useColors().accent} aria-hidden />
      <Text variant="heading">{t('count.result.counting')}</Text>
    </Column>
  );
}

const icons: Record<CountFailure, IconName> = {
  offline: 'cloud-offline-outline',
  unreachable: 'cloud-offline-outline',
  timeout: 'time-outline',
  tooMany: 'hourglass-outline',
  badPhoto: 'image-outline',
  server: 'alert-circle-outline',
};

function Failure({ failure }: { failure: CountFailure }) {
  const { t } = useTranslation();
  const title = t(`count.failure.${failure}.title`);
  const limits = { seconds: timeLimitSeconds, photos: COUNT_LIMITS.requestsPerMinute };
  useAnnouncement(title);
  return (
    <View role="alert">
      <EmptyState
        icon={icons[failure]}
        tone="warning"
        title={title}
        message={t(`count.failure.${failure}.message`, limits)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, minHeight: '20%', backgroundColor: photoColors.ground },
  status: { flexGrow: 0 },
  waiting: { minHeight: 180, alignItems: 'center', justifyContent: 'center' },
});

import { useQuery } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Body } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/store/toast';

const inBrowser = Platform.OS === 'web';

/** A browser refuses a camera that is missing just as it does one that is blocked. */
function useCameraMissing() {
  const { data: available } = useQuery({
    queryKey: ['camera-available'],
    queryFn: () => CameraView.isAvailableAsync(),
    enabled: inBrowser,
    networkMode: 'always',
  });
  return available === false;
}

type Props = { onGallery: () => void };

export function CameraDenied({ onAskAgain, onGallery }: Props & { onAskAgain?: () => void }) {
  const { t } = useTranslation();
  const missing = useCameraMissing();
  const [steps, setSteps] = useState(false);
  const open = () =>
    inBrowser
      ? setSteps(true)
      : openSettings().catch(() => showToast({ tone: 'danger', message: t('count.denied.notOpened') }));

  return (
    <Body>
      <EmptyState icon="camera-outline" title={t('count.denied.title')} message={t('count.denied.why')}>
        <Column gap="sm" style={styles.actions}>
          {missing && <Notice tone="warning" message={t('count.denied.missing')} />}
          <Button icon="settings-outline" label={t('count.denied.open')} onPress={open} />
          {onAskAgain && <Button variant="outline" label={t('count.denied.allow')} onPress={onAskAgain} />}
          <GalleryButton onGallery={onGallery} />
        </Column>
      </EmptyState>
      {steps && <BrowserSteps onClose={() => setSteps(false)} />}
    </Body>
  );
}

/** A page cannot open the browser's settings, so it says where they are. */
function BrowserSteps({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('count.denied.browser.title')} onClose={onClose}>
      {(['find', 'allow', 'return'] as const).map((step, index) => (
        <Row key={step} gap="md" top>
          <Badge label={String(index + 1)} />
          <Text>{t(`count.denied.browser.${step}`)}</Text>
        </Row>
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function CameraFailed({ onRetry, onGallery }: Props & { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Body>
      <EmptyState
        icon="videocam-off-outline"
        tone="warning"
        title={t('count.noCamera.title')}
        message={t('count.noCamera.message')}
      >
        <Column gap="sm" style={styles.actions}>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          <GalleryButton onGallery={onGallery} />
        </Column>
      </EmptyState>
    </Body>
  );
}

function GalleryButton({ onGallery }: Props) {
  const { t } = useTranslation();
  return (
    <Button variant="plain" icon="images-outline" label={t('count.camera.gallery')} onPress={onGallery} />
  );
}

const styles = StyleSheet.create({ actions: { width: '100%', maxWidth: 320 } });

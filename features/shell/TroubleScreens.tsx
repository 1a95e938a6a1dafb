import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Body, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SystemTheme } from './SystemTheme';

function Trouble(props: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <Body>
        <EmptyState {...props} />
      </Body>
    </Screen>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Trouble icon="compass-outline" title={t('shell.notFound.title')} message={t('shell.notFound.message')}>
      <Button label={t('shell.notFound.home')} onPress={() => router.replace('/')} />
    </Trouble>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <SystemTheme>
      <Trouble
        icon="warning-outline"
        tone="danger"
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={retry} />
      </Trouble>
    </SystemTheme>
  );
}

export function MissingSettingsScreen({ names }: { names: string[] }) {
  const { t } = useTranslation();
  return (
    <Trouble
      icon="construct-outline"
      tone="warning"
      title={t('shell.settings.title')}
      message={t('shell.settings.message')}
    >
      <Text variant="label" align="center" selectable>
        {names.join('\n')}
      </Text>
    </Trouble>
  );
}

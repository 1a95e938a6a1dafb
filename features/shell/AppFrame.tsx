import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { iconFont } from '@/components/ui/Icon';
import { Toaster } from '@/components/ui/Toaster';
import { watchDevice } from '@/lib/connection';
import { restoreLanguage, startTranslations } from '@/lib/i18n';
import { missingSettings } from '@/lib/settings';
import { restoreSession } from '@/store/session';
import { fontFiles } from '@/styles/fonts';
import { SystemTheme } from './SystemTheme';
import { MissingSettingsScreen } from './TroubleScreens';

void SplashScreen.preventAutoHideAsync();
startTranslations();
watchDevice();

/** Reads what the device remembers, with the splash screen up. Nothing here waits for the network. */
function useStartUp() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const [restored, setRestored] = useState<{ error?: unknown }>();
  useEffect(() => {
    Promise.all([restoreLanguage(), restoreSession()]).then(
      () => setRestored({}),
      (error: unknown) => setRestored({ error }),
    );
  }, []);

  // A browser swaps the fonts in when they arrive.
  const ready = Boolean(restored && (fontsLoaded || fontError || Platform.OS === 'web'));
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (restored?.error) throw restored.error;
  return ready;
}

export function AppFrame({ children }: { children: ReactNode }) {
  if (!useStartUp()) return null;
  return (
    <SystemTheme>
      {missingSettings.length > 0 ? <MissingSettingsScreen names={missingSettings} /> : children}
      <Toaster />
    </SystemTheme>
  );
}

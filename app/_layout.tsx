import { Stack } from 'expo-router';
import { AppFrame } from '@/features/shell';
import { useSession } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/features/shell';

export default function RootLayout() {
  const signedIn = useSession((session) => session.member !== null);
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}

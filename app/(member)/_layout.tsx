import { Stack } from 'expo-router';
import { MemberGate } from '@/features/account';
import { ProgressSync } from '@/features/learn';
import { ScenarioSync } from '@/features/rent';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  return (
    <MemberGate>
      <Stack screenOptions={{ headerShown: false }} />
      <ScenarioSync />
      <ProgressSync />
    </MemberGate>
  );
}

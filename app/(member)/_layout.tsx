import { Stack } from 'expo-router';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { MemberGate } from '@/features/account';
import { ConsultSync } from '@/features/consult';
import { ProgressSync } from '@/features/learn';
import { ScenarioSync } from '@/features/rent';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  return (
    <MemberGate>
      <Stack screenOptions={{ headerShown: false }} />
      <AfterFirstFrame>
        <ScenarioSync />
        <ConsultSync />
        <ProgressSync />
      </AfterFirstFrame>
    </MemberGate>
  );
}

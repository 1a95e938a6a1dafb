import { router, Stack, useFocusEffect } from 'expo-router';
import { Screen } from '@/components/ui/Screen';
import { useJob } from '../useJob';
import { Counting } from './Counting';
import { TrayResult } from './TrayResult';

// A drag on the photo must not be taken for iOS's swipe back, which still works from the edge.
const options = { fullScreenGestureEnabled: false };

export function ResultScreen() {
  const shot = useJob((job) => job.shot);
  const tray = useJob((job) => job.trays[job.shown]);
  const content = shot ? <Counting shot={shot} /> : tray && <TrayResult key={tray.id} tray={tray} />;
  if (!content) return <NoResult />;
  return (
    <Screen>
      <Stack.Screen options={options} />
      {content}
    </Screen>
  );
}

const toCamera = () => router.dismissTo('/count');

/** Results are in memory only, so a link or a reload finds none. A redirect would stack the tabs twice. */
function NoResult() {
  useFocusEffect(toCamera);
  return null;
}

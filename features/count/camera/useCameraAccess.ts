import { useMutation, useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Asks for the camera once, when it is first wanted, and notices a change made in the settings. */
export function useCameraAccess(wanted: boolean) {
  const {
    data: permission,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['camera-permission'],
    queryFn: () => Camera.getCameraPermissionsAsync(),
    enabled: wanted,
    networkMode: 'always',
    // A browser's settings change while the page stays in front.
    refetchInterval: ({ state }) => (state.data?.granted === false ? 1000 : false),
  });
  const {
    mutate: ask,
    status: asking,
    data: answer,
  } = useMutation({
    mutationFn: () => Camera.requestCameraPermissionsAsync(),
    onSuccess: () => refetch(),
  });

  const undecided = permission?.status === 'undetermined';
  useEffect(() => {
    if (wanted && undecided && asking === 'idle') ask();
  }, [wanted, undecided, asking, ask]);

  // Some browsers go on saying "undecided" after the camera was allowed for this visit.
  const granted = (undecided ? answer : permission)?.granted;
  const waiting = isPending || (undecided && (asking === 'idle' || asking === 'pending'));
  // A browser always claims that it can ask again.
  const canAsk = Platform.OS === 'web' ? undecided : permission?.canAskAgain;
  return {
    access: granted ? 'granted' : waiting ? 'waiting' : 'denied',
    askAgain: canAsk ? () => ask() : undefined,
  } as const;
}

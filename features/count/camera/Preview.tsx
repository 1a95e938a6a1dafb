import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Photo } from '../rules/tray';
import { startBrowserPreview } from './browserPreview';

/** A camera that is running. */
export type Lens = { hasTorch: boolean; take: () => Promise<Photo | undefined> };

type Props = { on: boolean; torch: boolean; onLens: (lens?: Lens) => void; onFail: () => void };

const inBrowser = Platform.OS === 'web';

/** Shows exactly what the photo will hold, so that no pill out of sight is counted. */
export function Preview({ on, ...rest }: Props) {
  // In a browser, expo-camera never stops a stream that arrives after it was unmounted.
  const [starting, setStarting] = useState(false);
  return on || (inBrowser && starting) ? <RunningCamera {...rest} onStarting={setStarting} /> : null;
}

function RunningCamera({
  torch,
  onLens,
  onFail,
  onStarting,
}: Omit<Props, 'on'> & { onStarting: (starting: boolean) => void }) {
  const frame = useRef<View>(null);
  const camera = useRef<CameraView>(null);
  useEffect(() => {
    onStarting(true);
    return () => onLens(undefined);
  }, [onLens, onStarting]);

  async function start() {
    onStarting(false);
    const { hasTorch } = inBrowser
      ? await startBrowserPreview(frame.current as unknown as HTMLElement, onFail)
      : { hasTorch: true };
    const take = async () => camera.current?.takePictureAsync({ quality: 0.95, imageType: 'jpg' });
    if (camera.current) onLens({ hasTorch, take });
  }

  return (
    <View ref={frame} aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        ref={camera}
        // With a ratio Android fits the whole picture into the view; iOS crops the photo to the view.
        ratio="4:3"
        enableTorch={torch}
        onCameraReady={() => void start().catch(onFail)}
        onMountError={onFail}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

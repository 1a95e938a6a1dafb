import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { photoColors } from '../photo/colors';
import { TrayPhoto } from '../photo/TrayPhoto';
import type { Point } from '../rules/layout';
import type { Tray } from '../rules/tray';
import { offCentre, type Stage } from '../rules/viewport';
import { Markers, overscan } from './Markers';
import { usePhotoGesture } from './usePhotoGesture';
import type { Viewer } from './useViewport';
import { useWheelAndKeys } from './useWheelAndKeys';

type Props = {
  tray: Tray;
  viewer: Viewer;
  bare: boolean;
  onTap: (point: Point) => void;
  /** A screen reader's double tap, which would otherwise land on whatever is in the middle. */
  onActivate: () => void;
};

/** A tray's photo under its markers, to zoom, drag and tap. */
export function PhotoViewer(props: Props) {
  const { t } = useTranslation();
  const { tray, viewer, onActivate } = props;
  const frame = useRef<View>(null);
  useWheelAndKeys(frame, viewer);
  return (
    <View
      ref={frame}
      accessible
      role="img"
      testID="photo-viewer"
      tabIndex={0}
      aria-label={t('count.result.photo', { count: tray.markers.length })}
      accessibilityActions={[{ name: 'activate', label: t('count.correct.title') }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      onLayout={({ nativeEvent }) => viewer.resize(nativeEvent.layout)}
      style={styles.frame}
    >
      <GestureHandlerRootView>
        {viewer.stage && <Layers {...props} stage={viewer.stage} />}
      </GestureHandlerRootView>
    </View>
  );
}

/**
 * The photo and the markers move as one. The markers' layer undoes the move that it was drawn for,
 * so at rest it is shown at its own size and is sharp at any zoom.
 */
function Layers({ tray, viewer, bare, onTap, stage }: Props & { stage: Stage }) {
  const { live, drawn } = viewer;
  const gesture = usePhotoGesture(stage, viewer, onTap);
  const moved = useAnimatedStyle(() => {
    const view = live.get();
    const { x, y } = offCentre(stage, view);
    return { transform: [{ scale: view.zoom }, { translateX: -x }, { translateY: -y }] };
  });
  const { x, y } = offCentre(stage, drawn);
  const movedBack = { transform: [{ translateX: x }, { translateY: y }, { scale: 1 / drawn.zoom }] };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.photo, moved]}>
          <TrayPhoto uri={tray.photo.uri} />
          <View style={[styles.markers, movedBack]}>
            {!bare && <Markers tray={tray} stage={stage} view={drawn} />}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: '36%', overflow: 'hidden', backgroundColor: photoColors.ground },
  photo: { flex: 1, pointerEvents: 'none' },
  // Hiding the back face gives the markers their own layer in a browser, so a tap does not repaint the photo.
  markers: { position: 'absolute', inset: -overscan, backfaceVisibility: 'hidden' },
});

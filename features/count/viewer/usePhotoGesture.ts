import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../rules/layout';
import { dragged, toPhoto, zoomed, type Stage, type Viewport } from '../rules/viewport';
import type { Viewer } from './useViewport';

/** A finger that moves further than this drags the photo and changes no marker. */
const tapSlop = 8;
/** The markers catch up with a gesture a few times a second. */
const movesPerRedraw = 20;

/** Pinch, drag and tap. They run on the UI thread; `onTap` gets a point of the photo. */
export function usePhotoGesture(stage: Stage, { live, redraw }: Viewer, onTap: (point: Point) => void) {
  const moves = useSharedValue(0);
  const fingers = useSharedValue(1);
  const focus = useSharedValue<Point | undefined>(undefined);

  const settle = () => {
    'worklet';
    moves.set(0);
    scheduleOnRN(redraw, live.get());
  };
  const follow = (view: Viewport) => {
    'worklet';
    live.set(view);
    moves.set(moves.get() + 1);
    if (moves.get() >= movesPerRedraw) settle();
  };

  const pinch = Gesture.Pinch()
    // The pinch's own focal point is measured from the view on a phone, but from the page in a browser.
    .onTouchesMove(({ allTouches: [one, other] }) => {
      if (one && other) focus.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
    })
    .onChange(({ scaleChange }) => follow(zoomed(stage, live.get(), scaleChange, focus.get())))
    .onEnd(settle);

  const drag = Gesture.Pan()
    .minDistance(tapSlop)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => follow(dragged(stage, live.get(), { x: changeX, y: changeY })))
    .onEnd(settle);

  const tap = Gesture.Tap()
    .withTestId('photo-tap')
    .maxDistance(tapSlop)
    .onTouchesDown(({ numberOfTouches }) => fingers.set(numberOfTouches))
    .onEnd((at, tapped) => {
      // A pinch too small to be recognised would pass for a tap.
      if (tapped && fingers.get() === 1) scheduleOnRN(onTap, toPhoto(stage, live.get(), at));
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, drag), tap);
}

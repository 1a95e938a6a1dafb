import { useRef } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { themedStyles } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';
import { ProgressBar } from './ProgressBar';

type Props = {
  label: string;
  /** The value as a screen reader says it. */
  valueText: string;
  value: number;
  max: number;
  /** What an arrow key or a screen reader's swipe adds. */
  step: number;
  /** Values at which the track is notched. */
  marks: number[];
  /** The value under the finger, and undefined once it has lifted. */
  onDrag: (value: number | undefined) => void;
  onChange: (value: number) => void;
};

type KeyPress = { nativeEvent: { key: string }; preventDefault: () => void };

/** Picks a whole number from 0 to `max`, by touch, keyboard or screen reader. */
export function Slider({ label, valueText, value, max, step, marks, onDrag, onChange }: Props) {
  const styles = useStyles();
  const track = useRef({ left: 0, width: 1 });
  const within = (wanted: number) => Math.max(0, Math.min(max, Math.round(wanted)));
  const leftOf = (point: number) => ({ left: `${(100 * within(point)) / max}%` as const });
  const valueAt = ({ nativeEvent }: GestureResponderEvent) =>
    within(((nativeEvent.pageX - track.current.left) / track.current.width) * max);

  const [less, more] = [within(value - step), within(value + step)];
  const keys: Partial<Record<string, number>> = {
    ArrowLeft: less,
    ArrowDown: less,
    ArrowRight: more,
    ArrowUp: more,
    Home: 0,
    End: max,
  };
  function onKeyDown(event: KeyPress) {
    const wanted = keys[event.nativeEvent.key];
    if (wanted === undefined) return;
    event.preventDefault();
    onChange(wanted);
  }

  return (
    <View
      accessible
      // Phones know this role only by its older name; a browser gets "slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={within(value)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(nativeEvent.actionName === 'increment' ? more : less)
      }
      {...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown })}
      onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // Android measures `locationX` from whichever view the finger is over, so it is read only here.
        track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        onDrag(valueAt(event));
      }}
      onResponderMove={(event) => onDrag(valueAt(event))}
      onResponderRelease={(event) => {
        onChange(valueAt(event));
        onDrag(undefined);
      }}
      onResponderTerminate={() => onDrag(undefined)}
      style={styles.slider}
    >
      <View style={styles.track}>
        <ProgressBar share={value / max} track="fieldOutline" />
        {marks.map((mark) => (
          <View key={mark} style={[styles.notch, leftOf(mark)]} />
        ))}
        <View style={[styles.thumb, leftOf(value)]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: { flex: 1, height: size.target, justifyContent: 'center', cursor: 'pointer', userSelect: 'none' },
  track: { justifyContent: 'center', pointerEvents: 'none' },
  notch: { position: 'absolute', width: 2, height: '100%', backgroundColor: colors.card },
  thumb: {
    position: 'absolute',
    width: 14,
    height: 14,
    marginLeft: -7,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));

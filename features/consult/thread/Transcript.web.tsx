import { Fragment, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import type { TranscriptProps } from './Transcript';

/**
 * An inverted list would reverse the arrow keys and a screen reader's order. A reversed column
 * anchors at the bottom too, and counts its offset from there, downwards.
 */
export function Transcript({
  ref,
  label,
  entries,
  renderEntry,
  above,
  below,
  onNearTop,
  onScroll,
}: TranscriptProps) {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({
    scrollToLatest: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));
  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={label}
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        // A hidden screen measures 0.
        if (layoutMeasurement.height === 0) return;
        onScroll(-contentOffset.y);
        if (contentSize.height + contentOffset.y < 2 * layoutMeasurement.height) onNearTop();
      }}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {above}
      {entries.map((entry) => (
        <Fragment key={entry.message.id}>{renderEntry(entry)}</Fragment>
      ))}
      {below}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The browser's own anchoring would hold on to the top as older messages arrive.
  scroller: { flexDirection: 'column-reverse', overflowAnchor: 'none' } as ViewStyle,
  content: { flexGrow: 1 },
});

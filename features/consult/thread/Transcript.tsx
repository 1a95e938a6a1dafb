import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Entry } from '../rules/timeline';

export type TranscriptHandle = { scrollToLatest: () => void };

export type TranscriptProps = {
  ref: Ref<TranscriptHandle>;
  label: string;
  /** Oldest first. */
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactElement;
  above: ReactElement;
  below: ReactElement;
  onNearTop: () => void;
  /** Gives the distance from the bottom. */
  onScroll: (distance: number) => void;
};

/** A list that is anchored at its bottom, so that it opens at the end and grows upwards without moving. */
export function Transcript({
  ref,
  entries,
  renderEntry,
  above,
  below,
  onNearTop,
  onScroll,
}: TranscriptProps) {
  const list = useRef<FlatList<Entry>>(null);
  useImperativeHandle(ref, () => ({
    scrollToLatest: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));
  return (
    <FlatList
      ref={list}
      testID="transcript"
      inverted
      data={[...entries].reverse()}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => renderEntry(item)}
      initialNumToRender={15}
      ListHeaderComponent={below}
      ListFooterComponent={above}
      onEndReached={onNearTop}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

// Upside down, the end is the top, where a short thread starts.
const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } });

import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/styles/theme';
import { size, space } from '@/styles/tokens';

/** A screen's frame: clear of the system bars and the keyboard, and of a readable width. */
export function Screen({
  children,
  tab,
}: {
  children: ReactNode;
  /** The tab bar covers the home bar. */ tab?: boolean;
}) {
  const insets = useSafeAreaInsets();
  const paddingBottom = tab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={[styles.screen, { backgroundColor: useColors().ground }]}
    >
      <View role="main" style={[styles.column, { paddingTop: insets.top, paddingBottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The part of a screen that scrolls. A list takes `listProps` instead. */
export function Body(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      contentContainerStyle={[styles.body, styles.spaced]}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** What stays in view above or below the body. */
export function Pinned({ children, bottom }: { children: ReactNode; bottom?: boolean }) {
  return <View style={[styles.pinned, bottom && styles.bottom]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  body: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  spaced: { gap: space.md },
  spacer: { paddingBottom: space.md },
  pinned: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  bottom: { paddingTop: space.sm, paddingBottom: space.md },
});

/** A long list counts a separator into each row's height, but not a `gap`, which makes it jump as it scrolls. */
export const listProps = {
  contentContainerStyle: styles.body,
  keyboardShouldPersistTaps: 'handled',
  ItemSeparatorComponent: () => <View style={styles.spacer} />,
  ListHeaderComponentStyle: styles.spacer,
} as const;

import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { ChoiceProps } from './Segmented';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice of several. The row scrolls to the screen's edges, or wraps when it is part of a form. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const starts = useRef(new Map<Value | undefined, number>());
  // Brings the chosen chip into view, with the end of the one before it.
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, (starts.current.get(value) ?? 0) - 2 * size.control) });
  }, [value]);

  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={wrap ? styles.wrapped : styles.inset}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onLayout={({ nativeEvent }) => starts.current.set(option.value, nativeEvent.layout.x)}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.chip, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'onBrand' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
  wrapped: { rowGap: 0 },
  chip: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
}));

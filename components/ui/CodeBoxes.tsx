import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { themedStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';
import { Row } from './Stack';
import { Text } from './Text';

type Props = {
  label: string;
  /** More boxes appear for a longer code. */
  boxes: number;
  value: string;
  invalid: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/** A box for each digit, under one invisible field, so that paste and autofill work. */
export function CodeBoxes({ label, boxes, value, invalid, onChangeText, onSubmit }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const length = Math.max(boxes, value.length);
  const caret = Math.min(value.length, length - 1);
  return (
    <View>
      <Row aria-hidden gap={length > boxes ? 'xs' : 'sm'}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.box, focused && index === caret && styles.current, invalid && styles.invalid]}
          >
            <Text variant="figure" maxScale={1.25}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  current: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS passes touches through a view that is wholly transparent.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
}));

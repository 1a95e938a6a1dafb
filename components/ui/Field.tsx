import { useContext, useId, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { maxTextScale, textStyles } from '@/styles/text';
import { themedStyles, useColors } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { InputContext } from './inputContext';
import { Column } from './Stack';
import { Text } from './Text';

export type FieldProps = TextInputProps & {
  label: string;
  /** A rounded field for search or chat, whose label only screen readers get. */
  pill?: boolean;
  icon?: IconName;
  unit?: string;
  /** Stands at the field's end, inside its outline. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

export function Field({
  label,
  pill,
  icon,
  unit,
  accessory,
  hint,
  error,
  invalid = Boolean(error),
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { Input } = useContext(InputContext);
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  const { fontFamily, fontSize, lineHeight } = textStyles[unit ? 'strong' : 'body'];

  return (
    <Column gap="xs">
      {!pill && (
        <Text variant="label" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, pill && styles.pill, input.editable === false && styles.locked]}>
        <View
          style={[styles.ring, pill && styles.pill, focused && styles.focused, invalid && styles.invalid]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="muted" />
          </View>
        )}
        <Input
          aria-label={label}
          aria-invalid={invalid}
          aria-disabled={input.editable === false}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={unit}
          // react-native-web knows only this older name.
          blurOnSubmit={input.submitBehavior === 'submit' ? false : undefined}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={maxTextScale('body')}
          // iOS number pads have no return key; this puts one in a bar above them.
          inputAccessoryViewButtonLabel={t(input.enterKeyHint === 'next' ? 'common.next' : 'common.done')}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily, fontSize },
            Boolean(unit) && styles.beforeUnit,
            input.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
          {...input}
        />
        {accessory ??
          (unit && (
            <Text variant="detail" color="muted" style={styles.unit}>
              {unit}
            </Text>
          ))}
      </View>
      {note ? (
        <Text
          id={noteId}
          variant="caption"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  pill: { borderRadius: 24 },
  locked: { backgroundColor: colors.sunken },
  // The outline lies over the box, so that its thickening moves nothing.
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    pointerEvents: 'none',
  },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  icon: { marginLeft: space.lg, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  beforeUnit: { paddingRight: 2 },
  multiline: { paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0, marginRight: 10 },
}));

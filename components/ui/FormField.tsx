import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { NumberRule } from '@/lib/readNumber';
import { Field, type FieldProps } from './Field';
import { NumberField } from './NumberField';

type Props<Values extends FieldValues, Output> = FieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Makes it a number field. */
  rule?: NumberRule;
};

/** A field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  rule,
  ...rest
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const props = { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message, ...rest };
  return rule ? <NumberField rule={rule} {...props} /> : <Field {...props} />;
}

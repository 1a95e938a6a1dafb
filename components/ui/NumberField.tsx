import { useTranslation } from 'react-i18next';
import { speakWon } from '@/lib/format';
import { readNumber, type NumberRule } from '@/lib/readNumber';
import { Field, type FieldProps } from './Field';

/** A field with its unit and number pad. The text stays as typed, and money is read back in words. */
export function NumberField({ rule, ...field }: FieldProps & { rule: NumberRule }) {
  const { t, i18n } = useTranslation();
  const amount = rule.unit === 'won' && field.value ? readNumber(field.value, rule).value : undefined;
  return (
    <Field
      unit={t(`numbers.units.${rule.unit}`)}
      inputMode={rule.decimals > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      autoCorrect={false}
      {...field}
      hint={amount ? speakWon(amount.toNumber(), i18n.language) : field.hint}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { IconButton } from './IconButton';

export function SearchField(props: { label: string; value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      variant="bare"
      icon="close-circle"
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Field
      pill
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      accessory={props.value ? clear : undefined}
      {...props}
    />
  );
}

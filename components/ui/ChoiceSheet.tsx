import { View } from 'react-native';
import { ListGroup, ListRow } from './ListRow';
import type { ChoiceProps } from './Segmented';
import { Sheet } from './Sheet';

/** A short list of choices, which closes on the one taken. */
export function ChoiceSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={option.value}
              label={option.label}
              icon={option.icon}
              chosen={option.value === value}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}

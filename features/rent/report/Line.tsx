import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

type Props = { label: string; value: string; strong?: boolean; loss?: boolean };

/** A label and its figure. The figure moves to its own line before it would be cut. */
export function Line({ label, value, strong, loss }: Props) {
  return (
    <Row accessible wrap style={styles.line}>
      <Text variant={strong ? 'strong' : 'detail'} color={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text
        variant={strong ? 'strong' : 'label'}
        color={loss ? 'danger' : 'text'}
        align="right"
        tabular
        maxScale={1.6}
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  value: { flexGrow: 1 },
});

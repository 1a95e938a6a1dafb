import { StyleSheet } from 'react-native';
import { space } from '@/styles/tokens';
import { Row } from './Stack';
import { Text } from './Text';

export function SectionLabel({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row spread wrap style={styles.row}>
      <Text role="heading" aria-level={2} variant="tag" color="muted" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.xs, rowGap: 0 },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
});

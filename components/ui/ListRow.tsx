import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/styles/tokens';
import { Card, Divider } from './Card';
import { Icon, IconCircle, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  detail?: string;
  /** Makes the row one of a set of choices. */
  chosen?: boolean;
};

export function ListRow({ label, onPress, icon, tone, detail, chosen }: Props) {
  const isChoice = chosen !== undefined;
  return (
    <Touchable onPress={() => onPress()} role={isChoice ? 'radio' : 'button'} aria-checked={chosen}>
      <Row gap="md" style={styles.row}>
        {icon && <IconCircle name={icon} tone={tone} />}
        <Row fill wrap spread style={styles.words}>
          <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
            {label}
          </Text>
          {detail ? (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          ) : null}
        </Row>
        {isChoice ? (
          <Icon
            name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={chosen ? 'accent' : 'muted'}
          />
        ) : (
          <Icon name="chevron-forward" size={18} color="muted" />
        )}
      </Row>
    </Touchable>
  );
}

/** Rows in one card, with a line between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, minHeight: 52 },
  words: { rowGap: 0 },
  group: { paddingVertical: space.xs, gap: 0 },
});

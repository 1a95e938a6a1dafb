import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/styles/tokens';
import { IconCircle, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next. */ children?: ReactNode;
};

/** Stands in for content that is empty, failed or out of reach. */
export function EmptyState({ icon, tone, title, message, children }: Props) {
  return (
    <Column gap="lg" style={styles.state}>
      <IconCircle name={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  words: { maxWidth: 360, width: '100%' },
});

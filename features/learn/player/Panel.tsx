import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useTextScale';
import { space, type Tone } from '@/styles/tokens';

type Props = { icon: IconName; tone: Tone; title: string; message: string; children: ReactNode };

/** What the player shows in place of the video, with buttons for what to do next. */
export function Panel({ icon, tone, title, message, children }: Props) {
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      {!useLargeText() && <IconCircle name={icon} tone={tone} size={52} />}
      <Column role="alert" gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="detail" color="muted" align="center" maxScale={1.6}>
          {message}
        </Text>
      </Column>
      <Row wrap style={styles.actions}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  words: { width: '100%', maxWidth: 360 },
  actions: { justifyContent: 'center', maxWidth: '100%' },
});

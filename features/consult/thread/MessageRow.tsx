import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/styles/tokens';
import type { Message } from '../rules/consultation';
import type { Entry } from '../rules/timeline';
import { clockText } from '../wording';
import { Bubble } from './Bubble';

type Props = Omit<Entry, 'startsDay'> & {
  mine: boolean;
  sender: string;
  /** The heading of the day that this message starts. */
  day: string | undefined;
  startsUnread: boolean;
  onOpen: (message: Message) => void;
};

export const MessageRow = memo(function MessageRow(props: Props) {
  const { message, mine, sender, day, startsUnread, startsRun, endsRun, onOpen } = props;
  const { t, i18n } = useTranslation();
  const time = clockText(i18n, message.created_at);
  return (
    <Column gap="xs" style={[styles.row, startsRun && styles.firstOfRun]}>
      {day && (
        <Text
          role="heading"
          aria-level={2}
          variant="caption"
          color="muted"
          align="center"
          style={styles.heading}
        >
          {day}
        </Text>
      )}
      {startsUnread && (
        <Row style={styles.heading}>
          <Column fill>
            <Divider />
          </Column>
          <Text variant="tag" color="accent">
            {t('consult.thread.unread')}
          </Text>
          <Column fill>
            <Divider />
          </Column>
        </Row>
      )}
      {startsRun && !mine && (
        <Text variant="tag" color="muted" style={styles.beside} aria-hidden>
          {sender}
        </Text>
      )}
      <Bubble
        body={message.body}
        look={mine ? 'mine' : 'theirs'}
        press={{ label: `${sender}, ${time}: ${message.body}`, onPress: () => onOpen(message) }}
      />
      {endsRun && (
        <Text
          variant="caption"
          color="muted"
          align={mine ? 'right' : undefined}
          style={styles.beside}
          aria-hidden
        >
          {time}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.xs },
  firstOfRun: { paddingTop: space.md },
  heading: { paddingVertical: space.xs },
  beside: { paddingHorizontal: 6 },
});

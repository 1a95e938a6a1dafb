import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { stored } from '@/hooks/useCollection';
import { useCopyText } from '@/hooks/useCopyText';
import { useOnline } from '@/hooks/useOnline';
import type { Collection } from '@/lib/deviceRecords';
import { showToast } from '@/store/toast';
import { space } from '@/styles/tokens';
import type { Message } from '../rules/consultation';
import { inQueueOrder, isRefused, isWaiting, type Outgoing, type Refusal } from '../rules/outgoing';
import { useDevice } from '../useDevice';
import { Bubble } from './Bubble';

type Props = {
  id: string;
  delivered: Message[];
  /** Why the thread takes no more messages. A draft is then shown for copying too. */
  ended: Refusal | undefined;
};

/** The user's words that are not in the thread: on their way, or refused. */
export function Unsent({ id, delivered, ended }: Props) {
  const { t } = useTranslation();
  const { outbox, drafts } = useDevice();
  const draft = useStore(drafts.store, (texts) => ended && texts[id]);
  const queued = inQueueOrder(useStore(outbox.store)).filter(
    (own) => own.consultation_id === id && !delivered.some((message) => message.id === own.id),
  );

  function discard<Item>(from: Collection<Item>, key: string, item: Item) {
    void stored(from.remove(key));
    showToast({
      message: t('consult.outgoing.discarded'),
      action: { label: t('common.undo'), onPress: () => void stored(from.put({ [key]: item })) },
    });
  }

  return (
    <Column>
      {queued.map((own) =>
        isRefused(own) ? (
          <Refused
            key={own.id}
            body={own.body}
            state={own.state}
            onDiscard={() => discard(outbox, own.id, own)}
          />
        ) : (
          <OnItsWay key={own.id} message={own} />
        ),
      )}
      {ended && draft?.trim() ? (
        <Refused body={draft} state={ended} onDiscard={() => discard(drafts, id, draft)} />
      ) : null}
    </Column>
  );
}

function OnItsWay({ message }: { message: Outgoing }) {
  const { t } = useTranslation();
  const state = !useOnline() && isWaiting(message) ? 'offline' : message.state;
  return (
    <Column gap="xs" style={styles.message}>
      <Bubble body={message.body} look="mine" />
      <Row gap="xs" style={styles.under}>
        <Icon name={state === 'sent' ? 'checkmark' : 'time-outline'} size={14} color="muted" />
        <Text variant="caption" color="muted">
          {t(`consult.outgoing.${state}`)}
        </Text>
      </Row>
    </Column>
  );
}

function Refused({ body, state, onDiscard }: Pick<Outgoing, 'body' | 'state'> & { onDiscard: () => void }) {
  const { t } = useTranslation();
  const copy = useCopyText();
  return (
    <Column style={styles.message}>
      <Bubble body={body} look="refused" />
      <Text role="alert" variant="caption" color="danger" align="right" style={styles.reason}>
        {t(`consult.outgoing.${state}`)}
      </Text>
      <Row gap="xl" style={styles.under}>
        <Button
          variant="link"
          small
          icon="copy-outline"
          label={t('consult.thread.copy')}
          onPress={() => copy(body)}
        />
        <Button
          variant="link"
          small
          icon="trash-outline"
          label={t('consult.outgoing.discard')}
          onPress={onDiscard}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: space.md },
  reason: { paddingTop: space.xs, paddingHorizontal: 6 },
  under: { justifyContent: 'flex-end', paddingHorizontal: 6 },
});

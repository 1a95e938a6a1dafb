import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { stored } from '@/hooks/useCollection';
import { themedStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { maxTextLength } from '../rules/consultation';
import { readDraft } from '../rules/outgoing';
import { queueMessage } from '../sync/outbox';
import { useDevice } from '../useDevice';
import { lengthText } from '../wording';
import { isSendKey, keepsTyping, platformProps } from './composerInput';

export function Composer({ id, closed, onSend }: { id: string; closed: boolean; onSend: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const { drafts } = device;
  const typed = useStore(drafts.store, (texts) => (closed ? '' : (texts[id] ?? '')));
  const { length, sendable } = readDraft(typed);
  const input = useRef<TextInput>(null);
  const standIn = useRef<TextInput>(null);
  const [field, setField] = useState({ key: 0, autoFocus: platformProps.autoFocus && !closed });
  const liveKey = useRef(field.key);
  // A phone may mount the new field before the stand-in gets the focus, which must never stay there.
  useEffect(() => {
    if (field.autoFocus) input.current?.focus();
  }, [field]);

  function keepDraft(text: string) {
    // A field that was sent can still report its text, as the keyboard lets go of it.
    if (field.key === liveKey.current) void stored(text ? drafts.put({ [id]: text }) : drafts.remove(id));
  }

  // A Korean keyboard holds on to the last syllable, and puts it back into a field that was only
  // emptied. So each message gets a new field, and a stand-in keeps the keyboard up in between.
  function send() {
    const draft = readDraft(drafts.store.getState()[id] ?? '');
    if (closed || !draft.sendable) return;
    const autoFocus = keepsTyping(input.current);
    if (autoFocus) standIn.current?.focus();
    void stored(queueMessage(device, { id: randomUUID(), consultation_id: id, body: draft.body }));
    void stored(drafts.remove(id));
    setField({ key: ++liveKey.current, autoFocus });
    onSend();
  }

  return (
    <Column gap="xs" style={styles.bar}>
      <LengthNote length={length} />
      <Row style={styles.row}>
        <Column fill>
          <Field
            key={field.key}
            {...platformProps}
            ref={input}
            pill
            multiline
            label={t('consult.thread.field')}
            placeholder={t(closed ? 'consult.thread.readOnly' : 'consult.thread.placeholder')}
            editable={!closed}
            autoFocus={field.autoFocus}
            value={typed}
            onChangeText={keepDraft}
            onKeyPress={(event) => {
              if (!isSendKey(event.nativeEvent)) return;
              event.preventDefault();
              send();
            }}
            style={[styles.input, platformProps.style]}
          />
        </Column>
        <View style={styles.send}>
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('consult.thread.send')}
            disabled={!sendable}
            onPress={send}
          />
        </View>
      </Row>
      <View aria-hidden style={styles.standIn}>
        <TextInput ref={standIn} multiline tabIndex={-1} style={styles.standInText} />
      </View>
    </Column>
  );
}

function LengthNote({ length }: { length: number }) {
  const { t } = useTranslation();
  const count = lengthText(length);
  if (!count) return null;
  const over = length > maxTextLength;
  return (
    <Text
      role={over ? 'alert' : undefined}
      variant="caption"
      color={over ? 'danger' : 'muted'}
      align="right"
      tabular
    >
      {over ? t('consult.thread.tooLong', { length: count }) : count}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: space.lg, paddingVertical: 10, borderTopWidth: 1, borderColor: colors.outline },
  row: { alignItems: 'flex-end' },
  input: { maxHeight: 144, paddingHorizontal: space.lg },
  send: { paddingBottom: 2 },
  // Android gives no focus to a view without a size.
  standIn: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // Safari zooms in on a field with smaller text.
  standInText: { fontSize: 16 },
}));

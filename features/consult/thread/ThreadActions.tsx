import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { useLargeText } from '@/hooks/useTextScale';
import { supabase } from '@/lib/supabase';
import { space } from '@/styles/tokens';
import type { Thread } from '../rules/consultation';
import { closeThread } from '../sync/threads';
import { useDevice } from '../useDevice';
import { QuestionCard } from './QuestionCard';

/** With more messages than this, the question has usually scrolled out of sight. */
const shortThread = 4;

export function ThreadActions({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'question' | 'close'>();
  const dismiss = () => setSheet(undefined);
  const large = useLargeText();
  const closable = thread.advisor_id === useDevice().userId && thread.status !== 'closed';
  if (!closable && thread.messages.length <= shortThread) return null;
  return (
    <>
      <Row spread style={styles.row}>
        <Button
          variant="link"
          small
          icon={large ? undefined : 'document-text-outline'}
          label={t('consult.thread.showQuestion')}
          onPress={() => setSheet('question')}
          style={styles.yields}
        />
        {closable && (
          <Button
            variant="link"
            small
            icon={large ? undefined : 'lock-closed-outline'}
            label={t('consult.close.action')}
            onPress={() => setSheet('close')}
          />
        )}
      </Row>
      {thread.messages.length > shortThread && <Divider />}
      {sheet === 'question' && (
        <Sheet title={thread.region} onClose={dismiss}>
          <QuestionCard thread={thread} onLeave={dismiss} />
        </Sheet>
      )}
      {sheet === 'close' && closable && <CloseSheet id={thread.id} onClose={dismiss} />}
    </>
  );
}

function CloseSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const device = useDevice();
  const drafted = useStore(device.drafts.store, (texts) => Boolean(texts[id]?.trim()));
  const closing = useMutation({ mutationFn: () => closeThread(supabase(), device, id) });
  return (
    <ConfirmSheet
      title={t('consult.close.title')}
      message={t('consult.close.message')}
      confirmLabel={t('consult.close.confirm')}
      onConfirm={closing.mutate}
      onClose={onClose}
      busy={closing.isPending}
    >
      {drafted && <Notice tone="warning" message={t('consult.close.draft')} />}
      {closing.isError && <Notice tone="danger" message={t('consult.close.failed')} />}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xl, marginTop: -space.sm },
  yields: { flexShrink: 1 },
});

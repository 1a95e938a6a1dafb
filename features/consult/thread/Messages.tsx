import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useOnline } from '@/hooks/useOnline';
import { supabase } from '@/lib/supabase';
import { useColors } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import type { Message, Thread } from '../rules/consultation';
import { timeline } from '../rules/timeline';
import { loadOlder } from '../sync/threads';
import { useDevice } from '../useDevice';
import { useNow } from '../useNow';
import { dateText, dayHeading, senderName } from '../wording';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { QuestionCard } from './QuestionCard';
import { Transcript } from './Transcript';
import { Unsent } from './Unsent';
import type { useReading } from './useReading';

/** Up to this far from the bottom, the reader counts as being at the end. */
const nearEnd = 40;

type Props = ReturnType<typeof useReading> & {
  /** Whether the last poll failed. */ stale: boolean;
};

export function Messages({
  stale,
  transcript,
  shown: thread,
  firstUnreadId,
  held,
  onAway,
  showLatest,
}: Props) {
  const { t, i18n } = useTranslation();
  const device = useDevice();
  const now = useNow();
  const online = useOnline();
  const entries = useMemo(() => timeline(thread.messages), [thread.messages]);
  const [opened, setOpened] = useState<Message>();
  const nameOf = ({ sender_id }: Message) => senderName(t, thread, sender_id, device.userId);
  const older = useOlder(thread);

  return (
    <Column fill>
      <Transcript
        ref={transcript}
        label={t('consult.thread.messages')}
        entries={entries}
        renderEntry={({ message, startsDay, startsRun, endsRun }) => (
          <MessageRow
            message={message}
            mine={message.sender_id === device.userId}
            sender={nameOf(message)}
            day={startsDay ? dayHeading(i18n, message.created_at, now) : undefined}
            startsUnread={message.id === firstUnreadId}
            startsRun={startsRun}
            endsRun={endsRun}
            onOpen={setOpened}
          />
        )}
        above={
          <View style={styles.above}>
            {thread.hasOlder ? <Earlier {...older} /> : <QuestionCard thread={thread} />}
          </View>
        }
        below={<Ending thread={thread} now={now} />}
        onNearTop={older.load}
        onScroll={(distance) => onAway(distance > nearEnd)}
      />
      {stale && online && (
        <View role="status" style={styles.stale}>
          <Badge tone="warning" icon="sync" label={t('consult.thread.stale')} />
        </View>
      )}
      {held !== undefined && <ToLatest held={held} onPress={showLatest} />}
      {opened && (
        <MessageSheet
          message={opened}
          sender={nameOf(opened)}
          now={now}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Column>
  );
}

function useOlder({ id, hasOlder }: Thread) {
  const device = useDevice();
  const { refetch, isFetching, isError } = useQuery({
    queryKey: ['olderMessages', id],
    queryFn: () => loadOlder(supabase(), device, id).then(() => null),
    enabled: false,
  });
  const load = () => void (hasOlder && refetch({ cancelRefetch: false }));
  return { load, loading: isFetching, failed: isError && !isFetching };
}

function Earlier({ load, loading, failed }: ReturnType<typeof useOlder>) {
  const { t } = useTranslation();
  if (!useOnline())
    return (
      <Notice tone="neutral" icon="cloud-offline-outline" message={t('consult.thread.earlierOffline')} />
    );
  return failed ? (
    <Notice
      tone="warning"
      message={t('consult.thread.earlierFailed')}
      action={{ label: t('common.retry'), onPress: load }}
    />
  ) : (
    <Button variant="link" small label={t('consult.thread.earlier')} busy={loading} onPress={load} />
  );
}

function Ending({ thread: { id, status, messages, closed_at }, now }: { thread: Thread; now: number }) {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.below}>
      <Unsent id={id} delivered={messages} ended={status === 'closed' ? status : undefined} />
      {(status === 'open' || closed_at) && (
        <View style={styles.note}>
          {closed_at ? (
            <Notice
              tone="neutral"
              icon="lock-closed"
              message={t('consult.thread.closed', { date: dateText(i18n, closed_at, now) })}
            />
          ) : (
            <Notice icon="hourglass-outline" message={t('consult.thread.noAdvisor')} />
          )}
        </View>
      )}
    </View>
  );
}

function ToLatest({ held, onPress }: { held: number; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.toLatest, { backgroundColor: useColors().ground }]}>
      {held > 0 ? (
        <Button
          small
          icon="arrow-down"
          label={t('consult.thread.arrived', { count: held })}
          onPress={onPress}
        />
      ) : (
        <IconButton icon="arrow-down" label={t('consult.thread.toLatest')} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.lg, paddingTop: space.xs },
  below: { paddingHorizontal: space.lg, paddingBottom: space.md },
  note: { marginTop: space.md },
  stale: { position: 'absolute', top: space.xs, alignSelf: 'center', maxWidth: '92%', pointerEvents: 'none' },
  // The rim parts the button from a bubble of the same colour.
  toLatest: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    padding: 3,
    borderRadius: radius.pill,
  },
});

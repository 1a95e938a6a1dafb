import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import type { Thread } from '../rules/consultation';
import { StatusBadge } from '../StatusBadge';
import { useThread } from '../useThread';
import { Composer } from './Composer';
import { Messages } from './Messages';
import { MissingThread } from './MissingThread';
import { ThreadActions } from './ThreadActions';
import { useReading } from './useReading';

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const load = useThread(id);
  if (!load.thread) return <MissingThread id={id} load={load} />;
  return <Conversation key={id} thread={load.thread} stale={load.refresh.isError} />;
}

export function Conversation({ thread, stale }: { thread: Thread; stale: boolean }) {
  const { t } = useTranslation();
  const site = t(`consult.siteTypes.${thread.site_type}`);
  const reading = useReading(thread);
  return (
    <Screen>
      <TopBar
        back="/consult"
        title={thread.region}
        subtitle={thread.other_name ? `${site} · ${thread.other_name}` : site}
      >
        <StatusBadge status={thread.status} />
      </TopBar>
      <ThreadActions thread={thread} />
      <Messages stale={stale} {...reading} />
      <Composer id={thread.id} closed={thread.status === 'closed'} onSend={reading.showLatest} />
    </Screen>
  );
}

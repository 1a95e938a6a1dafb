import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Body, Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { namedFiguresSchema, ScenarioReport } from '@/features/rent';
import { useNow } from '../useNow';
import { useThread } from '../useThread';
import { dateText } from '../wording';
import { MissingThread } from './MissingThread';

/** The linked scenario as it was sent. */
export function FiguresScreen() {
  const { t, i18n } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const load = useThread(id, { poll: false });
  const now = useNow();
  if (!load.thread) return <MissingThread id={id} load={load} />;
  const scenario = namedFiguresSchema.safeParse(load.thread.scenario).data;
  if (!scenario) return <Redirect href={`/consultation/${id}`} />;
  return (
    <Screen>
      <TopBar
        back={`/consultation/${id}`}
        title={scenario.name}
        subtitle={t('consult.scenario.readOnly', { date: dateText(i18n, load.thread.created_at, now) })}
      />
      {/* With no control inside, a keyboard needs the body itself to scroll it. */}
      <Body tabIndex={0}>
        <ScenarioReport figures={scenario} />
      </Body>
    </Screen>
  );
}

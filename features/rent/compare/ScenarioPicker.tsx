import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pinned, Screen, listProps } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { comparedLetters } from '../rules/compare';
import type { Scenario } from '../rules/scenario';
import { ScenarioHeading } from './ScenarioHeading';

export function ScenarioPicker({ scenarios }: { scenarios: Scenario[] }) {
  const { t } = useTranslation();
  const latestFirst = useMemo(
    () => [...scenarios].sort((a, b) => b.updated_at.localeCompare(a.updated_at)),
    [scenarios],
  );
  const [ids, setIds] = useState<string[]>([]);
  const toggle = (id: string) =>
    setIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);

  return (
    <Screen>
      <TopBar back="/" title={t('rent.compare.title')} subtitle={t('rent.compare.choose')} />
      <FlatList
        {...listProps}
        data={latestFirst}
        windowSize={3}
        renderItem={({ item }) => {
          const letter = comparedLetters[ids.indexOf(item.id)];
          return (
            <Card
              role="checkbox"
              aria-checked={Boolean(letter)}
              disabled={!letter && ids.length === comparedLetters.length}
              onPress={() => toggle(item.id)}
            >
              <ScenarioHeading letter={letter} scenario={item} />
            </Card>
          );
        }}
      />
      <Pinned bottom>
        <Button
          label={ids.length < 2 ? t('rent.compare.title') : t('rent.compare.go', { count: ids.length })}
          disabled={ids.length < 2}
          onPress={() => router.push(`/compare?ids=${ids.join()}`)}
        />
      </Pinned>
    </Screen>
  );
}

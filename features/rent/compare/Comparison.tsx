import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Body, Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TopBar } from '@/components/ui/TopBar';
import { MoneyBar, MoneyLegend } from '../report/MoneyBar';
import { comparedLetters, differingFigures } from '../rules/compare';
import { figureNames } from '../rules/figures';
import { calculateProfit } from '../rules/profit';
import type { NamedFigures } from '../rules/scenario';
import { useShareText } from '../useShareText';
import { comparisonText, inputLines, outcomeLines, verdictText } from '../wording';
import { ComparisonTable } from './ComparisonTable';
import { ScenarioHeading } from './ScenarioHeading';

export function Comparison({ scenarios }: { scenarios: NamedFigures[] }) {
  const { t } = useTranslation();
  const share = useShareText();
  const [showAll, setShowAll] = useState(false);
  const differing = differingFigures(scenarios);

  return (
    <Screen>
      <TopBar back="/" title={t('rent.compare.title')}>
        <IconButton
          icon="share-outline"
          label={share.label}
          onPress={() => share.send(comparisonText(t, scenarios))}
        />
      </TopBar>
      <Body tabIndex={0}>
        <Notice tone="accent" icon="trending-up" message={verdictText(t, scenarios)} />
        {scenarios.map((scenario, index) => (
          <Card key={index}>
            <ScenarioHeading letter={comparedLetters[index]} scenario={scenario} />
            <MoneyBar profit={calculateProfit(scenario)} />
          </Card>
        ))}
        <MoneyLegend />
        <SectionLabel title={t('rent.compare.differs')} />
        {differing.length > 0 ? (
          <ComparisonTable lines={inputLines(t, scenarios, differing)} />
        ) : (
          <Notice tone="neutral" message={t('rent.compare.same')} />
        )}
        <SectionLabel title={t('rent.compare.means')} detail={t('rent.compare.bestInBold')} />
        <ComparisonTable lines={outcomeLines(t, scenarios)} />
        {showAll ? (
          <>
            <SectionLabel title={t('rent.report.inputs')} />
            <ComparisonTable lines={inputLines(t, scenarios, figureNames)} />
          </>
        ) : (
          <Button
            variant="outline"
            label={t('rent.compare.showAll', { count: figureNames.length })}
            onPress={() => setShowAll(true)}
          />
        )}
      </Body>
    </Screen>
  );
}

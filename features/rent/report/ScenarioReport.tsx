import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { figureNames, type Figures } from '../rules/figures';
import { figureText } from '../wording';
import { Breakdown } from './Breakdown';
import { Line } from './Line';
import { ResultCard } from './ResultCard';

/** All of a scenario, read-only, for the body of a screen. */
export function ScenarioReport({ figures }: { figures: Figures }) {
  const { t } = useTranslation();
  return (
    <>
      <ResultCard figures={figures} />
      <SectionLabel title={t('rent.report.inputs')} />
      <Card>
        {figureNames.map((name) => (
          <Line key={name} label={t(`rent.fields.${name}`)} value={figureText(t, name, figures[name])} />
        ))}
      </Card>
      <Breakdown figures={figures} />
    </>
  );
}

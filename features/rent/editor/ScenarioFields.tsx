import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { useTextScale } from '@/hooks/useTextScale';
import { formatWon } from '@/lib/format';
import { space } from '@/styles/tokens';
import { changesFrom } from '../rules/compare';
import { figureNames, figureRules, type FigureName, type Figures } from '../rules/figures';
import type { NamedFigures } from '../rules/scenario';
import { figureText } from '../wording';
import { MarginSheet } from './MarginSheet';
import type { ScenarioForm } from './useScenarioForm';

const sections = [
  { title: 'revenue', rows: [['rx_revenue'], ['otc_revenue', 'margin_pct']] },
  {
    title: 'costs',
    rows: [
      ['rent', 'maintenance'],
      ['labor', 'other'],
    ],
  },
  { title: 'outlay', rows: [['deposit'], ['key_money', 'amort_months']] },
  { title: 'loan', rows: [['loan_amount', 'loan_rate_pct']] },
] as const;

type Props = {
  form: ScenarioForm;
  figures: Figures | undefined;
  /** What a copy was made from. */ source: NamedFigures | undefined;
};

export function ScenarioFields({ form, figures, source }: Props) {
  const { t } = useTranslation();
  const scale = useTextScale();
  const [helping, setHelping] = useState(false);
  const changes = source && figures ? changesFrom(source, figures) : [];
  // A long amount takes the whole row, so that none of its digits is hidden.
  const widthOf = (name: FigureName) => (form.getValues(name).length > 11 ? 240 : 160) * scale;

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('rent.editor.name')}
        placeholder={t('rent.editor.namePlaceholder')}
        hint={source && t('rent.editor.copiedFrom', { name: source.name })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('rx_revenue')}
      />
      {sections.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionLabel title={t(`rent.editor.sections.${title}`)} />
          {rows.map((names) => (
            <Row key={names[0]} top wrap style={styles.row}>
              {names.map((name) => (
                <Column key={name} gap="xs" style={[styles.cell, { flexBasis: widthOf(name) }]}>
                  <FigureField form={form} {...changes.find((change) => change.name === name)} name={name} />
                  {name === 'margin_pct' && (
                    <Button
                      variant="link"
                      small
                      label={t('rent.margin.open')}
                      onPress={() => setHelping(true)}
                      style={styles.helper}
                    />
                  )}
                </Column>
              ))}
            </Row>
          ))}
        </Fragment>
      ))}
      {helping && <MarginSheet scenario={form} onClose={() => setHelping(false)} />}
    </>
  );
}

type FieldProps = { form: ScenarioForm; name: FigureName; was?: number; effect?: number };

const FigureField = memo(function FigureField({ form, name, was, effect = 0 }: FieldProps) {
  const { t } = useTranslation();
  const next = figureNames[figureNames.indexOf(name) + 1];
  return (
    <>
      <FormField
        control={form.control}
        name={name}
        rule={figureRules[name]}
        label={t(`rent.fields.${name}`)}
        placeholder="0"
        enterKeyHint={next ? 'next' : 'done'}
        submitBehavior={next && 'submit'}
        onSubmitEditing={next && (() => form.setFocus(next))}
      />
      {was !== undefined && (
        <Row wrap gap="xs">
          <Badge tone="info" label={t('rent.editor.was', { value: figureText(t, name, was) })} />
          <Badge
            tone={effect > 0 ? 'accent' : effect < 0 ? 'danger' : 'neutral'}
            label={
              effect
                ? t('rent.editor.effect', { amount: (effect > 0 ? '+' : '') + formatWon(effect) })
                : t('rent.editor.noEffect')
            }
          />
        </Row>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { rowGap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  helper: { alignSelf: 'flex-start', alignItems: 'flex-start', paddingVertical: 0, marginBottom: -space.lg },
});

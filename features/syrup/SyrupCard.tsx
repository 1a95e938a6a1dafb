import type Big from 'big.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { maxTextScale, textStyles } from '@/styles/text';
import { themedStyles, useColors } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { calculateRow } from './calculate';
import { SyrupFields, type SyrupFieldsProps } from './SyrupFields';
import { SyrupResult } from './SyrupResult';
import type { EditedRow } from './usePrescription';

type Props = Omit<SyrupFieldsProps, 'result'> & {
  title: string;
  weightKg: Big | undefined;
  onRemove: (row: EditedRow) => void;
};

export const SyrupCard = memo(function SyrupCard({ title, weightKg, onRemove, ...fields }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { row, onChange } = fields;
  const result = calculateRow(row, weightKg);
  return (
    <Card role="group" aria-label={title} testID="syrup" style={styles.card}>
      <Row style={styles.head}>
        <TextInput
          aria-label={t('syrup.name')}
          placeholder={title}
          placeholderTextColor={colors.muted}
          value={row.name}
          onChangeText={(name) => onChange({ ...row, name })}
          autoComplete="off"
          autoCorrect={false}
          maxFontSizeMultiplier={maxTextScale('strong')}
          style={[textStyles.strong, styles.name]}
        />
        <IconButton
          variant="bare"
          icon="close-circle-outline"
          label={t('syrup.remove', { name: title })}
          onPress={() => onRemove(row)}
        />
      </Row>
      <SyrupFields {...fields} result={result} />
      {row.doseUnit === 'mg' && !row.strengthMg.trim() && <Notice message={t('syrup.needsStrength')} />}
      <SyrupResult result={result}>
        {!row.unfolded && (
          <Button
            variant="link"
            small
            icon="chevron-down"
            label={t('syrup.unfold')}
            onPress={() => onChange({ ...row, unfolded: true })}
          />
        )}
      </SyrupResult>
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  head: { marginRight: -space.sm, marginBottom: -space.sm },
  name: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    color: colors.text,
    outlineColor: colors.accent,
  },
}));

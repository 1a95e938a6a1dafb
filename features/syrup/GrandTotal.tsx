import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/styles/tokens';
import { exactText, totalText } from './wording';

type Props = {
  total: Big | undefined;
  /** The syrup that has no total yet. */ waitingFor: string | undefined;
  onAdd: () => void;
};

export function GrandTotal({ total, waitingFor, onAdd }: Props) {
  const { t } = useTranslation();
  const exact = exactText(t, total);
  return (
    <Card variant="brand" style={styles.bar}>
      <Column fill accessible aria-live="polite" testID="grand-total">
        <Text variant="detail" color="onBrandMuted" maxScale={1.3}>
          {t('syrup.grandTotal')}
        </Text>
        {waitingFor ? (
          <Text variant="label" color="onBrand" numberOfLines={1} maxScale={1.3} style={styles.waiting}>
            {t('syrup.finishFirst', { name: waitingFor })}
          </Text>
        ) : (
          <Figure variant="title" color="onBrand">
            {totalText(total)}
          </Figure>
        )}
        {exact && (
          <Text variant="caption" color="onBrandMuted" maxScale={1.3}>
            {exact}
          </Text>
        )}
      </Column>
      <Button variant="onBrand" small icon="add" label={t('syrup.add')} onPress={onAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  waiting: { paddingVertical: space.sm },
});

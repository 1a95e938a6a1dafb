import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatNumber } from '@/lib/format';
import { useColors } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { isUncertain } from '../rules/tray';
import { TargetSheet } from '../TargetSheet';
import { useJob } from '../useJob';
import { amountsIn, amountText, targetText, traysText, unitText } from '../wording';
import { useAnnouncement } from './useAnnouncement';

/** The count of all trays together, and how it stands to the target. */
export function Headline() {
  const { t } = useTranslation();
  const trays = useJob((job) => job.trays);
  const { main, rest } = amountsIn(trays);
  const words = [
    unitText(t, main),
    rest && `+ ${amountText(t, rest)}`,
    trays.length > 1 && t('count.trays.inAll', { trays: trays.length }),
  ];
  const amount = traysText(t, trays);
  useAnnouncement(trays.some(isUncertain) ? t('count.result.uncertain', { amount }) : amount);

  return (
    <Row wrap spread style={styles.row}>
      <Text role="status" variant="display" tabular testID="count-total">
        {formatNumber(main.count)}
        <Text variant="strong" maxScale={1.4}>{` ${words.filter(Boolean).join(' ')}`}</Text>
      </Text>
      <Target count={main.count} />
    </Row>
  );
}

function Target({ count }: { count: number }) {
  const { t } = useTranslation();
  const target = useJob((job) => job.target);
  const [open, setOpen] = useState(false);
  const tone = !target ? 'neutral' : count < target ? 'info' : count > target ? 'warning' : 'accent';
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.target}>
        <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
          {!target && <Icon name="flag-outline" size={15} color={tone} />}
          {count === target && <Icon name="checkmark-circle" size={17} color={tone} />}
          <Text variant="label" color={tone} maxScale={1.4}>
            {target ? targetText(t, count, target) : t('count.target.set')}
          </Text>
        </Row>
      </Touchable>
      {open && <TargetSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  target: { maxWidth: '100%' },
  pill: { borderRadius: radius.card, paddingHorizontal: 10, paddingVertical: space.xs },
});

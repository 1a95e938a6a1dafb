import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/hooks/useTextScale';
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
  const note = [
    rest && `+ ${amountText(t, rest)}`,
    trays.length > 1 && t('count.trays.inAll', { trays: trays.length }),
  ].filter(Boolean);
  const amount = traysText(t, trays);
  const uncertain = trays.some(isUncertain);
  useAnnouncement(uncertain ? t('count.result.uncertain', { amount }) : amount);

  return (
    <Row wrap spread style={styles.row}>
      <Column accessible role="status" testID="count-total" style={styles.total}>
        <Text variant="display" tabular>
          {formatNumber(main.count)}
          <Text variant="strong" maxScale={1.4}>{` ${unitText(t, main)}`}</Text>
        </Text>
        {note.length > 0 && (
          <Text variant="label" maxScale={1.4}>
            {note.join(' ')}
          </Text>
        )}
      </Column>
      <Target count={main.count} uncertain={uncertain} />
    </Row>
  );
}

function Target({ count, uncertain }: { count: number; uncertain: boolean }) {
  const { t } = useTranslation();
  const target = useJob((job) => job.target);
  const [open, setOpen] = useState(false);
  // A green tick would end the checking, so it waits until nothing is in doubt.
  const done = count === target && !uncertain;
  const tone = !target ? 'neutral' : done ? 'accent' : count > target ? 'warning' : 'info';
  const backgroundColor = useColors()[`${tone}Tint`];
  // Its words wrap before the row does, so that a longer figure does not push the photo about.
  const flexBasis = useLargeText() ? 150 : 108;
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={[styles.target, { flexBasis }]}>
        <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
          {!target && <Icon name="flag-outline" size={15} color={tone} />}
          {done && <Icon name="checkmark-circle" size={17} color={tone} />}
          <Text variant="label" color={tone} align="center" maxScale={1.4}>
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
  total: { maxWidth: '100%' },
  target: { flexGrow: 1, alignItems: 'flex-end' },
  pill: { maxWidth: '100%', borderRadius: radius.card, paddingHorizontal: 10, paddingVertical: space.xs },
});

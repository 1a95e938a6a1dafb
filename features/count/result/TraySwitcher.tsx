import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';
import { removeShown } from '../rules/job';
import type { Tray } from '../rules/tray';
import { useJob, useSetJob } from '../useJob';
import { traysText } from '../wording';

/** The caption of the photo in a count of several trays. */
export function TraySwitcher({ tray }: { tray: Tray }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { trays, shown } = useJob((job) => job);
  const setJob = useSetJob();
  const [removing, setRemoving] = useState(false);
  if (trays.length < 2) return null;
  const words = { number: shown + 1, trays: trays.length, amount: traysText(t, [tray]) };

  return (
    <Row style={styles.bar}>
      <Column fill accessible testID="shown-tray">
        <Text variant="label" maxScale={1.3}>
          {t('count.trays.shown', words)}
        </Text>
        <Text variant="caption" color="muted" maxScale={1.3}>
          {words.amount}
        </Text>
      </Column>
      <IconButton
        variant="bare"
        icon="trash-outline"
        label={t('count.trays.remove', words)}
        onPress={() => setRemoving(true)}
      />
      <IconButton
        icon="chevron-back"
        label={t('count.trays.previous')}
        disabled={shown === 0}
        onPress={() => setJob({ shown: shown - 1 })}
      />
      <IconButton
        icon="chevron-forward"
        label={t('count.trays.next')}
        disabled={shown === trays.length - 1}
        onPress={() => setJob({ shown: shown + 1 })}
      />
      {removing && (
        <ConfirmSheet
          title={t('count.trays.removeTitle', words)}
          message={t('count.trays.removeMessage', words)}
          confirmLabel={t('count.trays.remove', words)}
          onConfirm={() => {
            setRemoving(false);
            setJob(removeShown);
          }}
          onClose={() => setRemoving(false)}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    gap: 0,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 2,
    backgroundColor: colors.sunken,
  },
}));

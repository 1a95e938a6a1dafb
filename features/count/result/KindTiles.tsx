import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatNumber } from '@/lib/format';
import { themedStyles } from '@/styles/theme';
import { radius } from '@/styles/tokens';
import { PILL_KINDS, type PillKind } from '@/supabase/functions/count-pills/contract';
import { trayTotals } from '../rules/tray';
import { useJob } from '../useJob';
import { KindLabel } from './KindLabel';

/** The totals by kind. The chosen tile is the kind that a tap on the photo adds. */
export function KindTiles({ chosen, onChoose }: { chosen: PillKind; onChoose: (kind: PillKind) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = trayTotals(...useJob((job) => job.trays));
  return (
    <Row role="radiogroup" aria-label={t('count.result.kindToAdd')}>
      {PILL_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === chosen}
          aria-label={`${t(`count.kinds.${kind}`)} ${totals[kind]}`}
          onPress={() => onChoose(kind)}
          style={[styles.tile, kind === chosen && styles.chosen]}
        >
          <KindLabel kind={kind} small />
          <Text variant="figure" tabular maxScale={1.2}>
            {formatNumber(totals[kind])}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    paddingHorizontal: 9,
    paddingVertical: 7,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { paddingHorizontal: 8, paddingVertical: 6, borderWidth: 2, borderColor: colors.accent },
}));

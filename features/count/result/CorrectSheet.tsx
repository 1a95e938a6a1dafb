import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { space } from '@/styles/tokens';
import { PILL_KINDS, type PillKind } from '@/supabase/functions/count-pills/contract';
import { oneFewer, oneMore, trayTotals, type Tray } from '../rules/tray';
import { useChangeTray } from '../useJob';
import { KindLabel } from './KindLabel';

/** Corrects a tray without pointing at the photo: by screen reader or keyboard, or for a pill under another. */
export function CorrectSheet({ tray, onClose }: { tray: Tray; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('count.correct.title')} onClose={onClose}>
      <ListGroup>
        {PILL_KINDS.map((kind) => (
          <Stepper key={kind} kind={kind} count={trayTotals(tray)[kind]} />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted">
        {t('count.correct.how')}
      </Text>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

function Stepper({ kind, count }: { kind: PillKind; count: number }) {
  const { t } = useTranslation();
  const change = useChangeTray();
  const name = { kind: t(`count.kinds.${kind}`) };
  return (
    <Row style={styles.row}>
      <Column fill>
        <KindLabel kind={kind} />
      </Column>
      <IconButton
        icon="remove"
        label={t('count.correct.fewer', name)}
        disabled={count === 0}
        onPress={() => change((tray) => oneFewer(tray, kind))}
      />
      <Text role="status" variant="heading" align="center" tabular maxScale={1.4} style={styles.count}>
        {formatNumber(count)}
      </Text>
      <IconButton
        icon="add"
        label={t('count.correct.more', name)}
        onPress={() => change((tray) => oneMore(tray, kind))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm }, count: { minWidth: 44 } });

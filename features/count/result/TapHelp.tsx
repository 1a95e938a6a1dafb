import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PillKind } from '@/supabase/functions/count-pills/contract';
import { maxZoom, zoomIn, zoomOut } from '../rules/viewport';
import type { Viewer } from '../viewer/useViewport';

/** What a tap on the photo does, and zoom for one hand, a mouse or a keyboard. */
export function TapHelp({ kind, bare, viewer }: { kind: PillKind; bare: boolean; viewer: Viewer }) {
  const { t } = useTranslation();
  const { zoom } = viewer.drawn;
  return (
    <Row>
      <Column fill>
        <Text variant="caption" color="muted" maxScale={1.5}>
          {t(`count.help.${bare ? 'hidden' : kind}`)}
        </Text>
      </Column>
      <IconButton
        icon="contract-outline"
        label={t('count.result.zoomOut')}
        disabled={zoom <= 1}
        onPress={() => viewer.glide(zoomOut)}
      />
      <IconButton
        icon="expand-outline"
        label={t('count.result.zoomIn')}
        disabled={zoom >= maxZoom}
        onPress={() => viewer.glide(zoomIn)}
      />
    </Row>
  );
}

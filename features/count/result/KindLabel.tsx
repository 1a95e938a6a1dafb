import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/styles/theme';
import type { PillKind } from '@/supabase/functions/count-pills/contract';
import { kindTones } from '../photo/colors';
import { shapePath } from '../viewer/shapes';

/** A kind's name beside the shape of its markers. */
export function KindLabel({ kind, small }: { kind: PillKind; small?: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap={small ? 'xs' : 'sm'}>
      <Svg width={14} height={14} aria-hidden>
        <Path d={shapePath(kind, { x: 7, y: 7 }, 5.5)} fill={colors[kindTones[kind]]} />
      </Svg>
      <Text variant={small ? 'detail' : 'strong'} color={small ? 'muted' : 'text'} maxScale={1.4}>
        {t(`count.kinds.${kind}`)}
      </Text>
    </Row>
  );
}

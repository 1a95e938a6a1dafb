import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { showToast } from '@/store/toast';
import { themedStyles, useColors } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import type { Lens } from './Preview';
import type { PhotoSource } from './useShoot';

type Props = {
  lens: Lens | undefined;
  busy: boolean;
  onShoot: (source: PhotoSource) => void;
  torch: boolean;
  onTorch: (on: boolean) => void;
};

export function ShutterRow({ lens, busy, onShoot, torch, onTorch }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const switchTorch = () =>
    lens?.hasTorch ? onTorch(!torch) : showToast({ tone: 'danger', message: t('count.camera.noTorch') });

  return (
    <Row style={styles.row}>
      <IconButton
        icon="images-outline"
        label={t('count.camera.gallery')}
        disabled={busy}
        onPress={() => onShoot('gallery')}
      />
      <Touchable
        aria-label={t('count.camera.capture')}
        aria-busy={busy}
        disabled={!lens || busy}
        onPress={() => onShoot('camera')}
        style={styles.ring}
      >
        <View style={styles.shutter}>{busy && <ActivityIndicator color={colors.ground} aria-hidden />}</View>
      </Touchable>
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        variant={torch ? 'primary' : 'filled'}
        label={t(torch ? 'count.camera.torchOff' : 'count.camera.torchOn')}
        disabled={!lens}
        onPress={switchTorch}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { justifyContent: 'space-around', marginTop: space.xs },
  ring: {
    width: 76,
    height: 76,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.accent },
}));

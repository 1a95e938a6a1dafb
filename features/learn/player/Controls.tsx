import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { PlayDisc } from '../PlayDisc';
import type { Chapter } from '../rules/notes';
import type { Playback } from './playback';
import { SeekBar, skipSeconds } from './SeekBar';
import { usePlaybackState } from './usePlayback';
import { useSpeed } from './useSpeed';

type Props = { playback: Playback; chapters: Chapter[]; onSpeed: () => void; onFullScreen: () => void };

export function Controls({ playback, chapters, onSpeed, onFullScreen }: Props) {
  const { t } = useTranslation();
  const action = usePlaybackState(playback, 'playing') ? 'pause' : 'play';
  const loading = usePlaybackState(playback, 'phase') === 'loading';
  const [speed] = useSpeed();
  return (
    <View style={styles.controls}>
      <SeekBar playback={playback} chapters={chapters} />
      <Row spread>
        <Touchable aria-label={`${t('learn.player.speed')} ${speed}×`} onPress={onSpeed} style={styles.side}>
          <Text variant="strong" maxScale={1.25}>
            {speed}×
          </Text>
        </Touchable>
        <Skip label={t('learn.player.back')} seconds={-skipSeconds} onSkip={playback.skip} />
        <Touchable aria-label={t(`learn.player.${action}`)} onPress={playback.toggle} style={styles.round}>
          <PlayDisc icon={action} />
        </Touchable>
        <Skip label={t('learn.player.forward')} seconds={skipSeconds} onSkip={playback.skip} />
        <Touchable
          aria-label={t('learn.player.fullScreen')}
          disabled={loading}
          onPress={onFullScreen}
          style={[styles.side, styles.end]}
        >
          <Icon name="expand" size={24} />
        </Touchable>
      </Row>
    </View>
  );
}

function Skip({ label, seconds, onSkip }: { label: string; seconds: number; onSkip: (by: number) => void }) {
  const { text } = useColors();
  return (
    <Touchable aria-label={label} onPress={() => onSkip(seconds)} style={styles.round}>
      <View aria-hidden style={[styles.arrow, seconds < 0 && styles.mirrored]}>
        <Svg width={38} height={38} viewBox="0 0 38 38" fill="none">
          <Path
            d="M32 19A13 13 0 1 1 19 6h4m-3.5-4 4 4-4 4"
            stroke={text}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="tag" maxScale={1}>
        {Math.abs(seconds)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  round: { width: size.control, height: size.control, borderRadius: radius.pill, alignItems: 'center' },
  arrow: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
});

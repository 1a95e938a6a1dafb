import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Slider } from '@/components/ui/Slider';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/lib/format';
import type { Chapter } from '../rules/notes';
import type { Playback } from './playback';
import { usePlaybackState } from './usePlayback';

export const skipSeconds = 10;

export function SeekBar({ playback, chapters }: { playback: Playback; chapters: Chapter[] }) {
  const { t } = useTranslation();
  const position = usePlaybackState(playback, 'position');
  const duration = usePlaybackState(playback, 'duration');
  const [dragged, setDragged] = useState<number>();
  const clocks = { position: formatClock(dragged ?? position), duration: formatClock(duration) };
  return (
    <Row gap="md">
      <Text variant="caption" tabular maxScale={1.4} aria-hidden>
        {clocks.position}
      </Text>
      <Slider
        label={t('learn.player.position')}
        valueText={t('learn.player.positionOf', clocks)}
        value={dragged ?? position}
        max={duration}
        step={skipSeconds}
        marks={chapters.map(({ start }) => start).filter(Boolean)}
        onDrag={setDragged}
        onChange={playback.seek}
      />
      <Text variant="caption" color="muted" tabular maxScale={1.4} aria-hidden>
        {clocks.duration}
      </Text>
    </Row>
  );
}

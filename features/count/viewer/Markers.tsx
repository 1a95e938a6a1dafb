import { memo } from 'react';
import Svg, { Ellipse, G, Path, Text } from 'react-native-svg';
import { fontFamily } from '@/styles/fonts';
import { PILL_KINDS, type Box } from '@/supabase/functions/count-pills/contract';
import { photoColors } from '../photo/colors';
import type { Point } from '../rules/layout';
import { looksLike, type Tray } from '../rules/tray';
import { scaleAt, toFrame, type Stage, type Viewport } from '../rules/viewport';
import { markerSize, shapePath } from './shapes';

/** Markers are drawn this far past the frame, so that a drag finds them there. */
export const overscan = 96;

type Props = { tray: Tray; stage: Stage; view: Viewport };

/** The markers in view, in points of the frame. A kind is one path, however many pills it has. */
export function Markers({ tray, stage, view }: Props) {
  const [width, height] = [stage.frame.width + 2 * overscan, stage.frame.height + 2 * overscan];
  const scale = scaleAt(stage, view.zoom);
  const { radius, numbered } = markerSize(tray.pitch * scale);
  const within =
    (margin: number) =>
    ({ x, y }: Point) =>
      Math.min(x, y, stage.frame.width - x, stage.frame.height - y) > -margin;
  const inView = tray.markers
    .map((marker, index) => ({ marker, number: index + 1, ...toFrame(stage, view, marker) }))
    .filter(within(overscan));

  return (
    <Svg width={width} height={height} viewBox={`${-overscan} ${-overscan} ${width} ${height}`}>
      {tray.doubts.map((doubt, index) => (
        <DoubtRing key={index} {...toFrame(stage, view, doubt)} w={doubt.w * scale} h={doubt.h * scale} />
      ))}
      {PILL_KINDS.map((kind) => {
        const path = (points: Point[], size: number) =>
          points.map((at) => shapePath(kind, at, size)).join('');
        const counted = inView.filter(({ marker }) => marker.kind === kind);
        const lookalikes = inView.filter(({ marker }) => looksLike(marker) === kind);
        return (
          <G key={kind} fill="none" stroke={photoColors.onMarker} strokeLinejoin="round">
            {lookalikes.length > 0 && (
              <Outline d={path(lookalikes, radius * 1.5)} color={photoColors[kind]} />
            )}
            {counted.length > 0 && (
              <Path
                testID={`markers-${kind}`}
                d={path(counted, radius)}
                fill={photoColors[kind]}
                strokeWidth={numbered ? 1 : 0.5}
              />
            )}
          </G>
        );
      })}
      {numbered &&
        inView
          .filter(within(radius))
          .map(({ marker, number, x, y }) => (
            <MarkerNumber key={`${marker.x} ${marker.y}`} number={number} x={x} y={y} radius={radius} />
          ))}
    </Svg>
  );
}

const MarkerNumber = memo(function MarkerNumber({
  number,
  x,
  y,
  radius,
}: Point & { number: number; radius: number }) {
  const fontSize = radius * Math.min(1.15, 2.8 / String(number).length);
  return (
    <Text
      x={x}
      y={y + 0.35 * fontSize}
      fontSize={fontSize}
      fontFamily={fontFamily('bold')}
      fill={photoColors.onMarker}
      textAnchor="middle"
    >
      {number}
    </Text>
  );
});

// The outline and the ring each have an edge of another colour, so that they show on any tray.

function Outline({ d, color }: { d: string; color: string }) {
  return (
    <>
      <Path d={d} strokeWidth={4} />
      <Path d={d} strokeWidth={2} stroke={color} />
    </>
  );
}

function DoubtRing({ x, y, w, h }: Box) {
  const ring = { cx: x, cy: y, rx: 0.55 * w + 4, ry: 0.55 * h + 4, fill: 'none' };
  return (
    <G testID="doubt">
      <Ellipse {...ring} stroke={photoColors.veil} strokeWidth={5} />
      <Ellipse {...ring} stroke={photoColors.doubt} strokeWidth={3.5} strokeDasharray="8 3" />
    </G>
  );
}

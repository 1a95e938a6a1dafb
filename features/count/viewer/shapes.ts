import type { PillKind } from '@/supabase/functions/count-pills/contract';
import type { Point } from '../rules/layout';

/** The SVG path of a kind's marker: a circle, a diamond or a square, each of about the same weight. */
export function shapePath(kind: PillKind, { x, y }: Point, radius: number) {
  const r = Math.round(10 * radius * { whole: 1, half: 1.25, capsule: 0.92 }[kind]) / 10;
  const start = `M${(x - r).toFixed(1)} ${y.toFixed(1)}`;
  if (kind === 'whole') return `${start}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
  if (kind === 'half') return `${start}l${r} ${r}l${r} ${-r}l${-r} ${-r}z`;
  return `${start}v${r}h${2 * r}v${-2 * r}h${-2 * r}z`;
}

/** A marker leaves the rim of its pill in sight. Too small for a number, it is a dot until the user zooms in. */
export function markerSize(pitchOnScreen: number) {
  const numbered = pitchOnScreen >= 16;
  const legible = numbered ? Math.min(0.45 * pitchOnScreen, 10.5) : 2;
  return { radius: Math.min(Math.max(0.3 * pitchOnScreen, legible), 16), numbered };
}

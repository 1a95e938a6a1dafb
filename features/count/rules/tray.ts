import {
  COUNT_LIMITS,
  PILL_KINDS,
  type CountMode,
  type Detection,
  type PillKind,
} from '@/supabase/functions/count-pills/contract';
import { cheapest, inReadingOrder, pillAt, pillPitch, type Point, type Size } from './layout';
import type { Reply } from './reply';
import { crowdedAbove, totalsOf } from './totals';

export type Photo = Size & { uri: string };
/** A photo on its way to be counted. */
export type Shot = { id: string; mode: CountMode; photo: Photo; jpeg: ArrayBuffer };
export type Marker = Detection & { manual: boolean };

type Marks = {
  /** In the order of their numbers. */
  markers: Marker[];
  /** Pills added to the totals without a place on the photo. */
  unplaced: PillKind[];
};

export type Tray = Omit<Shot, 'jpeg'> &
  Omit<Reply, 'detections'> &
  Marks & {
    pitch: number;
    /** How many pills the counter found, before any correction. */
    found: number;
    doubtsChecked: boolean;
    /** What Undo goes back to, the latest last. */
    history: Marks[];
  };

export function countedTray({ id, mode, photo }: Shot, { detections, doubts, warnings }: Reply): Tray {
  const sure = detections.filter(({ score }) => score >= COUNT_LIMITS.minScore);
  return {
    id,
    mode,
    photo,
    doubts,
    warnings: [...new Set(warnings)],
    markers: inReadingOrder(sure.map((detection) => ({ ...detection, manual: false }))),
    unplaced: [],
    pitch: pillPitch(sure, photo),
    found: sure.length,
    doubtsChecked: doubts.length === 0,
    history: [],
  };
}

export const trayTotals = (...trays: Tray[]) =>
  totalsOf(trays.flatMap(({ markers, unplaced }) => [...markers.map(({ kind }) => kind), ...unplaced]));

const corrected = (tray: Tray, change: Partial<Marks>): Tray => ({
  ...tray,
  ...change,
  history: [...tray.history, { markers: tray.markers, unplaced: tray.unplaced }],
});

export const undo = (tray: Tray): Tray => ({
  ...tray,
  ...tray.history.at(-1),
  history: tray.history.slice(0, -1),
});

const withoutMarker = (tray: Tray, marker: Marker) =>
  corrected(tray, { markers: tray.markers.filter((other) => other !== marker) });

/** Removes the marker of the pill at `point`, or marks a pill there. The others keep their order. */
export function tap(tray: Tray, point: Point, kind: PillKind) {
  const { markers, pitch, photo } = tray;
  const hit = pillAt(markers, point, pitch);
  if (hit) return withoutMarker(tray, hit);
  if (point.x < 0 || point.y < 0 || point.x > photo.width || point.y > photo.height) return tray;

  const added: Marker = { x: point.x, y: point.y, w: pitch, h: pitch, kind, score: 1, manual: true };
  const order = inReadingOrder([...markers, added]);
  const before = order[order.indexOf(added) - 1];
  const place = before ? markers.indexOf(before) + 1 : 0;
  return corrected(tray, { markers: [...markers.slice(0, place), added, ...markers.slice(place)] });
}

export const oneMore = (tray: Tray, kind: PillKind) =>
  corrected(tray, { unplaced: [...tray.unplaced, kind] });

/** Takes back a pill that has no marker, or else the marker that the counter was least sure of. */
export function oneFewer(tray: Tray, kind: PillKind) {
  const place = tray.unplaced.lastIndexOf(kind);
  if (place >= 0) return corrected(tray, { unplaced: tray.unplaced.filter((_, index) => index !== place) });
  const weakest = cheapest(tray.markers, (marker) => (marker.kind === kind ? marker.score : Infinity));
  return weakest ? withoutMarker(tray, weakest) : tray;
}

/** The kind that the counter is sure of, where the pill is counted as another. */
export const looksLike = ({ kind, seen_as }: Marker) => (seen_as === kind ? undefined : seen_as);

export const offers = ({ markers }: Tray) =>
  PILL_KINDS.map((kind) => ({
    kind,
    count: markers.filter((marker) => looksLike(marker) === kind).length,
  })).filter(({ count }) => count > 0);

export const acceptOffer = (tray: Tray, kind: PillKind) =>
  corrected(tray, {
    markers: tray.markers.map((marker) => (looksLike(marker) === kind ? { ...marker, kind } : marker)),
  });

export const isCrowded = (tray: Tray) => tray.found > crowdedAbove;

/** Whether anything that the result said about this tray still stands. */
export const isUncertain = (tray: Tray) =>
  !tray.doubtsChecked || tray.warnings.length > 0 || isCrowded(tray) || offers(tray).length > 0;

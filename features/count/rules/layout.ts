import type { Box } from '@/supabase/functions/count-pills/contract';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const median = (values: number[]) => values.sort((a, b) => a - b).at(values.length / 2);

/** The item of the lowest cost, if any costs less than `limit`. */
export function cheapest<Item>(items: readonly Item[], cost: (item: Item) => number, limit = Infinity) {
  let best: Item | undefined;
  for (const item of items) {
    const price = cost(item);
    if (price < limit) [best, limit] = [item, price];
  }
  return best;
}

/** Rows from the top, each from the left. A row follows its pills, so a tilted tray keeps its rows. */
export function inReadingOrder<Pill extends Box>(pills: readonly Pill[]) {
  const rows: { pills: Pill[]; endY: number; sumY: number }[] = [];
  const step = 0.55 * (median(pills.map(({ h }) => h)) ?? 0);
  for (const pill of [...pills].sort((a, b) => a.x - b.x || a.y - b.y)) {
    let row = cheapest(rows, ({ endY }) => Math.abs(endY - pill.y), step);
    if (!row) rows.push((row = { pills: [], endY: 0, sumY: 0 }));
    row.pills.push(pill);
    row.endY = pill.y;
    row.sumY += pill.y;
  }
  return rows.sort((a, b) => a.sumY / a.pills.length - b.sumY / b.pills.length).flatMap((row) => row.pills);
}

/** The width that a pill has to itself. The box of a slanted oblong is wider: it overlaps its neighbours. */
const roomOf = (pill: Box, pills: readonly Box[]) =>
  pills.reduce(
    (room, other) => (other === pill ? room : Math.min(room, distance(pill, other))),
    Math.min(pill.w, pill.h),
  );

/** The room of a typical pill, in pixels of the photo. It sizes the markers. */
export function pillPitch(pills: readonly Box[], photo: Size) {
  const stride = Math.ceil(pills.length / 40);
  const rooms = pills.filter((_, index) => index % stride === 0).map((pill) => roomOf(pill, pills));
  return median(rooms) || Math.max(photo.width, photo.height) / 24;
}

/** The pill, or marker, that a tap at `point` lies on. A tap on an unmarked neighbour means none. */
export function pillAt<Pill extends Box>(pills: readonly Pill[], point: Point, pitch: number) {
  const covers = ({ x, y, w, h }: Box, share: number) =>
    Math.hypot((point.x - x) / Math.max(w * share, pitch), (point.y - y) / Math.max(h * share, pitch)) <= 0.5;
  const under = pills.filter(
    (pill) => covers(pill, 1) && covers(pill, roomOf(pill, pills) / (Math.min(pill.w, pill.h) || 1)),
  );
  return cheapest(under, (pill) => distance(pill, point));
}

import type { Box } from '@/supabase/functions/count-pills/contract';
import type { Point, Size } from './layout';

// Gestures call the worklets here on the UI thread. A worklet must stand after those that it calls.

/** A photo in its frame on the screen. */
export type Stage = { photo: Size; frame: Size };
/** The point of the photo in the middle of the frame, and the zoom, where 1 shows the whole photo. */
export type Viewport = Point & { zoom: number };
export type Move = (stage: Stage, view: Viewport) => Viewport;

export const maxZoom = 12;

export const wholePhoto = ({ width, height }: Size): Viewport => ({ x: width / 2, y: height / 2, zoom: 1 });

/** Points on the screen for each pixel of the photo. */
export function scaleAt({ photo, frame }: Stage, zoom: number) {
  'worklet';
  return Math.min(frame.width / photo.width, frame.height / photo.height) * zoom;
}

function within(value: number, low: number, high: number) {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/** The nearest viewport that leaves no needless gap beside the photo. */
export function bounded(stage: Stage, view: Viewport): Viewport {
  'worklet';
  const { photo, frame } = stage;
  const zoom = within(view.zoom, 1, maxZoom);
  const scale = scaleAt(stage, zoom);
  const halfWidth = Math.min(photo.width, frame.width / scale) / 2;
  const halfHeight = Math.min(photo.height, frame.height / scale) / 2;
  return {
    x: within(view.x, halfWidth, photo.width - halfWidth),
    y: within(view.y, halfHeight, photo.height - halfHeight),
    zoom,
  };
}

export function toPhoto(stage: Stage, view: Viewport, { x, y }: Point): Point {
  'worklet';
  const scale = scaleAt(stage, view.zoom);
  return {
    x: view.x + (x - stage.frame.width / 2) / scale,
    y: view.y + (y - stage.frame.height / 2) / scale,
  };
}

export function toFrame(stage: Stage, view: Viewport, { x, y }: Point): Point {
  const scale = scaleAt(stage, view.zoom);
  return {
    x: stage.frame.width / 2 + (x - view.x) * scale,
    y: stage.frame.height / 2 + (y - view.y) * scale,
  };
}

/** How far the viewport's middle is from the photo's, in points of the photo as it fits the frame. */
export function offCentre(stage: Stage, { x, y }: Viewport): Point {
  'worklet';
  const fit = scaleAt(stage, 1);
  return { x: (x - stage.photo.width / 2) * fit, y: (y - stage.photo.height / 2) * fit };
}

/** Drags the photo by a distance on the screen. */
export function dragged(stage: Stage, view: Viewport, by: Point) {
  'worklet';
  const scale = scaleAt(stage, view.zoom);
  return bounded(stage, { x: view.x - by.x / scale, y: view.y - by.y / scale, zoom: view.zoom });
}

/** Zooms so that what lies under `focus`, a point of the frame, stays there. */
export function zoomed(stage: Stage, view: Viewport, factor: number, focus?: Point) {
  'worklet';
  const zoom = within(view.zoom * factor, 1, maxZoom);
  const { x, y } = focus ? toPhoto(stage, view, focus) : view;
  const pull = view.zoom / zoom;
  return bounded(stage, { x: x + (view.x - x) * pull, y: y + (view.y - y) * pull, zoom });
}

export const zoomIn: Move = (stage, view) => zoomed(stage, view, 2);
export const zoomOut: Move = (stage, view) => zoomed(stage, view, 1 / 2);

/** A close look at `box`, with its neighbours around it. */
export function closeUp(stage: Stage, { x, y, w, h }: Box) {
  const room = Math.min(stage.frame.width, stage.frame.height);
  return bounded(stage, { x, y, zoom: room / (3.5 * Math.max(w, h) * scaleAt(stage, 1)) });
}

import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { dragged, wholePhoto, zoomed, zoomIn, zoomOut, type Move } from '../rules/viewport';
import type { Viewer } from './useViewport';

const nudge =
  (x: number, y: number): Move =>
  (stage, view) =>
    dragged(stage, view, { x: 48 * x, y: 48 * y });

const keys: Record<string, Move> = {
  '+': zoomIn,
  '=': zoomIn,
  '-': zoomOut,
  '0': ({ photo }) => wholePhoto(photo),
  ArrowLeft: nudge(1, 0),
  ArrowRight: nudge(-1, 0),
  ArrowUp: nudge(0, 1),
  ArrowDown: nudge(0, -1),
};

/** On a PC the wheel zooms at the pointer, and + − 0 and the arrows work while the photo has the focus. */
export function useWheelAndKeys(frame: RefObject<View | null>, viewer: Viewer) {
  const jump = useEffectEvent(viewer.jump);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = frame.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };

    function onWheel(event: WheelEvent) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      // A pinch on a trackpad arrives as small wheel steps with Ctrl held.
      const factor = 2 ** (-event.deltaY / (event.ctrlKey ? 70 : 300));
      jump((stage, view) => zoomed(stage, view, factor, { x: event.clientX - left, y: event.clientY - top }));
    }
    function onKey(event: KeyboardEvent) {
      const move = keys[event.key];
      if (!move || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      jump(move);
    }

    element.addEventListener('wheel', onWheel, options);
    element.addEventListener('keydown', onKey, options);
    return () => listening.abort();
  }, [frame]);
}

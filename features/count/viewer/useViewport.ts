import { useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { Size } from '../rules/layout';
import { bounded, wholePhoto, type Move, type Stage, type Viewport } from '../rules/viewport';

export type Viewer = ReturnType<typeof useViewport>;

/** What part of a photo is in view. `live` follows the fingers; the markers are redrawn for `drawn`. */
export function useViewport(photo: Size) {
  const [stage, setStage] = useState<Stage>();
  const [drawn, redraw] = useState(() => wholePhoto(photo));
  const live = useSharedValue(drawn);

  function show(view: Viewport, glide = false) {
    live.set(glide ? withTiming({ ...view }, { duration: 220 }) : { ...view });
    redraw(view);
  }

  return {
    stage,
    drawn,
    live,
    redraw,
    /** Moves at once, as a wheel or a held key does. */
    jump: (to: Move) => stage && show(to(stage, live.get())),
    /** Moves so that the eye can follow. */
    glide: (to: Move) => stage && show(to(stage, drawn), true),
    resize({ width, height }: Size) {
      // A hidden screen measures 0.
      if (!width || !height) return;
      const resized = { photo: { width: photo.width, height: photo.height }, frame: { width, height } };
      setStage(resized);
      show(bounded(resized, drawn));
    },
  };
}

import type { TextStyle } from 'react-native';
import type * as Phone from './composerInput';

const onPc = matchMedia('(pointer: fine)').matches;

export const platformProps: typeof Phone.platformProps = {
  autoFocus: onPc,
  numberOfLines: 1,
  style: { fieldSizing: 'content' } as TextStyle,
};

/** On a PC, Enter sends and Shift+Enter starts a new line. */
export const isSendKey: typeof Phone.isSendKey = (event) => {
  if (!onPc || !(event instanceof KeyboardEvent) || event.key !== 'Enter' || event.shiftKey) return false;
  // The Enter that ends a Hangul syllable is followed by a plain one. Safari marks it by its code only.
  return !event.isComposing && event.keyCode !== 229;
};

/** A click on Send takes the focus, so the field always asks for it back. */
export const keepsTyping: typeof Phone.keepsTyping = () => true;

import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

function watchKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether a keyboard, a small phone or large text leaves so little height that pinned parts should shrink. */
export function useCramped() {
  const keyboard = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return useWindowDimensions().height / useTextScale() < 640 || keyboard;
}

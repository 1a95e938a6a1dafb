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

export const useKeyboardVisible = () => useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());

/** Whether a keyboard, a small phone or large text leaves so little height that pinned parts should shrink. */
export function useCramped() {
  const keyboard = useKeyboardVisible();
  return useWindowDimensions().height / useTextScale() < 640 || keyboard;
}

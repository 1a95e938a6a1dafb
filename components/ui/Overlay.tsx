import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export type OverlayProps = { label: string; onClose: () => void; children: ReactNode };

/**
 * Covers the app until Back closes it. It is a portal because iOS drops a native modal, or a share
 * sheet, that opens while another modal is closing.
 */
export function Overlay({ onClose, children }: OverlayProps) {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <GestureHandlerRootView aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </GestureHandlerRootView>
    </Portal>
  );
}

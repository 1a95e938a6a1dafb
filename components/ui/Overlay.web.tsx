import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { OverlayProps } from './Overlay';

/** In a browser, `Modal` keeps the keyboard's focus inside and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {/* Takes the first focus. On a sheet that is still sliding in, focus would scroll it out of place. */}
      <View tabIndex={-1} style={StyleSheet.absoluteFill}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </View>
    </Modal>
  );
}

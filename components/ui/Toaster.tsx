import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '@/store/toast';
import { useColors } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { Notice } from './Notice';

/** Shows the current toast at the top of the app. Taps go through one that offers no action. */
export function Toaster() {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  const colors = useColors();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action || toast.tone === 'danger' ? 6000 : 2500);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'accent', action } = toast;
  const act = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={[styles.layer, !action && styles.passive, { top: insets.top + space.sm }]}>
      <View style={[styles.toast, { borderColor: colors[tone] }]}>
        <Notice
          tone={tone}
          icon={tone === 'accent' ? 'checkmark-circle' : undefined}
          message={message}
          action={action && { label: action.label, onPress: act }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: 420, borderWidth: 1, borderRadius: radius.field + 1 },
});

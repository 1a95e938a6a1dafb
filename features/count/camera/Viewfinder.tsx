import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { radius, space } from '@/styles/tokens';
import { photoColors } from '../photo/colors';

/** The room for the live picture, with a line of advice over it. */
export function Viewfinder({ focused, children }: { focused: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  const offline = !useOnline() && focused;
  return (
    <View style={styles.viewfinder}>
      {children}
      <View style={styles.hint}>
        <Text
          role="status"
          variant="label"
          color={offline ? 'warning' : 'text'}
          align="center"
          maxScale={1.4}
        >
          {t(offline ? 'count.failure.offline.title' : 'count.camera.hint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: photoColors.ground },
  hint: {
    margin: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: photoColors.veil,
  },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { radius, space } from '@/styles/tokens';
import { photoColors } from '../photo/colors';
import { useJob } from '../useJob';

/** The room for the live picture. The advice on it covers pills, so it goes after the first count. */
export function Viewfinder({ focused, children }: { focused: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  const offline = !useOnline() && focused;
  const first = useJob((job) => job.trays.length === 0);
  return (
    <View style={styles.viewfinder}>
      {children}
      {(first || offline) && (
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
      )}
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

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/hooks/useCramped';
import { logoPaths, logoSoftColor } from '@/styles/logo';
import { themedStyles, useColors } from '@/styles/theme';
import { space } from '@/styles/tokens';

/** The frame of the steps that lead into the app: a green hero, cut by an arch, above a form. */
export function HeroScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const short = useCramped();
  const logo = short ? 52 : 76;
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.hero, { height: insets.top }]} />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <View style={[styles.hero, { paddingTop: short ? space.xl : 64 }]}>
          <Column gap="sm" style={styles.content}>
            <Svg aria-hidden width={logo} height={logo} viewBox="0 0 100 100">
              <Rect width={100} height={100} rx={26} fill={colors.onBrand} />
              <Path d={logoPaths.strong} fill={colors.brand} />
              <Path d={logoPaths.soft} fill={logoSoftColor} />
            </Svg>
            <Text role="heading" variant="result" color="onBrand" style={styles.name}>
              {t('common.appName')}
            </Text>
            {!short && <Text color="onBrandMuted">{t('account.tagline')}</Text>}
          </Column>
          <Svg
            aria-hidden
            width="100%"
            height={24}
            viewBox="0 0 100 24"
            preserveAspectRatio="none"
            style={styles.arch}
          >
            <Path d="M0 24V22Q50 -20 100 22V24z" fill={colors.card} />
          </Svg>
        </View>
        <Column gap="lg" style={[styles.content, styles.form, { marginBottom: insets.bottom }]}>
          <Text role="heading" aria-level={2} variant="figure">
            {title}
          </Text>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  hero: { backgroundColor: colors.brand },
  content: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.xxl },
  name: { marginTop: space.sm },
  arch: { marginTop: space.xxl, marginBottom: -1 },
  form: { paddingVertical: space.xl },
}));

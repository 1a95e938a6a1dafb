import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { size, space } from '@/styles/tokens';
import { Badge } from './Badge';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Goes back, or to `parent` when the screen was opened by a link. */
export const goBack = (parent: Href) => (router.canGoBack() ? router.back() : router.replace(parent));

type Props = {
  title: string;
  subtitle?: string;
  /** The screen above this one, or what Back does. A tab has none, and gets a large title. */
  back?: Href | (() => void);
  /** Actions at the bar's end. */
  children?: ReactNode;
};

export function TopBar({ title, subtitle, back, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <OfflinePill />
      <Row wrap={!back} spread style={styles.row}>
        {back && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={typeof back === 'function' ? back : () => goBack(back)}
          />
        )}
        <Column fill={Boolean(back)}>
          <Text role="heading" variant={back ? 'heading' : 'title'} numberOfLines={2} maxScale={1.25}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" maxScale={1.25}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row>{children}</Row>
      </Row>
    </View>
  );
}

function OfflinePill() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.offline}>
      <Badge tone="warning" icon="cloud-offline-outline" label={t('common.offline')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  row: { minHeight: size.target, alignContent: 'center' },
  offline: { alignItems: 'center', marginTop: -space.xs, marginBottom: space.xs },
});

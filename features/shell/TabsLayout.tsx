import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUnreadCount } from '@/features/consult';
import { PaletteContext, themedStyles, useColors } from '@/styles/theme';
import { dark, radius, size, space } from '@/styles/tokens';

const tabs = [
  { route: 'learn', name: 'learn', icon: 'play-circle' },
  // The app opens on the calculators, which are used most and need no connection.
  { route: 'index', name: 'calculators', icon: 'calculator' },
  { route: 'consult', name: 'consult', icon: 'chatbubbles' },
  { route: 'count', name: 'count', icon: 'scan' },
  { route: 'me', name: 'me', icon: 'person' },
] as const;

const currentRoute = ({ state }: BottomTabBarProps) => state.routes[state.index]?.name;

export function TabsLayout() {
  const colors = useColors();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => (
        // The camera's screen is dark in both themes.
        <PaletteContext value={currentRoute(props) === 'count' ? dark : colors}>
          <TabBar {...props} />
        </PaletteContext>
      )}
    />
  );
}

/** A browser leaves the other tabs in the page, where the Tab key would walk through them. */
function TabScene({ children }: { children: ReactNode }) {
  const browserProps = { inert: !useIsFocused() };
  return (
    <Column fill {...browserProps}>
      {children}
    </Column>
  );
}

function TabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = useUnreadCount();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: props.insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ route, name, icon }) => {
          const selected = route === currentRoute(props);
          const color = selected ? 'accent' : 'muted';
          const label = t(`shell.tabs.${name}`);
          const count = route === 'consult' ? unread : 0;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              aria-label={count ? t('shell.tabWithUnread', { label, count }) : label}
              onPress={() => props.navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="tag" color={color} maxScale={1.1} numberOfLines={1}>
                {label}
              </Text>
              {count > 0 && (
                <View style={styles.badge}>
                  <Text variant="tag" color="onBrand" align="center" maxScale={1}>
                    {count > 99 ? '99+' : count}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.outline },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  tab: { flexGrow: 1, minWidth: '19%', alignItems: 'center', gap: 2, paddingVertical: space.sm },
  badge: {
    position: 'absolute',
    top: 2,
    left: '54%',
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand,
  },
}));

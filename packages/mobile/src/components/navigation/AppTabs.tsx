import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { makeStyles, shadow, size, space, textStyles, useTheme } from '@/theme';

const TABS = [
  { name: 'index', icon: 'document-text' },
  { name: 'overview', icon: 'stats-chart' },
  { name: 'clients', icon: 'people' },
  { name: 'services', icon: 'pricetags' },
  { name: 'account', icon: 'person-circle' },
] as const;

export function AppTabs(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const height = size.tabBar + useSafeAreaInsets().bottom;
  const paddingHorizontal = Math.max(0, (useWindowDimensions().width - size.column) / 2);

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height, paddingHorizontal }],
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingTop: space.xs,
    borderTopWidth: 0,
    backgroundColor: colors.card,
    boxShadow: shadow.bar,
  },
  // Takes back the tab's own padding, which would clip "Documents" on a narrow phone.
  label: { ...textStyles.tiny, minWidth: 64, marginHorizontal: -5 },
}));

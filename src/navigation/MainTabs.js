// The tab bar. Icons are outlines until selected.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '../components/common';
import { useLocale } from '../context/LocaleContext';
import { useTimeZoneReload } from '../hooks/useTimeZoneReload';
import { TAB_ROUTES } from './routes';

const TAB_BAR_HEIGHT = 60;
const Tabs = createBottomTabNavigator();

function getTabColor(isFocused) {
  return isFocused ? 'accent' : 'onSurfaceVariant';
}

function createTabOptions({ name, icon }, t) {
  const label = t(`common.tabs.${name.toLowerCase()}`);
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarButtonTestID: `tab-${name.toLowerCase()}`,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={getTabColor(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText variant="label" color={getTabColor(focused)} isFixedSize>
        {label}
      </AppText>
    ),
  };
}

export default function MainTabs() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  useTimeZoneReload();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TAB_ROUTES.map((route) => (
        <Tabs.Screen
          key={route.name}
          name={route.name}
          getComponent={route.getComponent}
          options={createTabOptions(route, t)}
        />
      ))}
    </Tabs.Navigator>
  );
}

// The root stack: onboarding until it is complete, then the tabs and the screens above them.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLocale } from '../context/LocaleContext';
import { useTheme } from '../context/ThemeContext';
import { useIsOnboardingComplete } from '../hooks/useSettings';
import MainTabs from './MainTabs';
import { ONBOARDING_ROUTE, STACK_ROUTES } from './routes';

const Stack = createNativeStackNavigator();
const MAIN_ROUTES = [{ name: 'Tabs', component: MainTabs }, ...STACK_ROUTES];

function createNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.red,
    },
  };
}

export default function RootNavigator() {
  const { direction } = useLocale();
  const theme = useTheme();
  const routes = useIsOnboardingComplete() ? MAIN_ROUTES : [ONBOARDING_ROUTE];

  return (
    <NavigationContainer
      direction={direction}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

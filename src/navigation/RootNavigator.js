// The root stack: onboarding until it is complete, then the tabs and the screens above them.
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../context/LocaleContext';
import { useTheme } from '../context/ThemeContext';
import { useVisibleCelebration } from '../hooks/useCelebrations';
import { useIsOnboardingComplete } from '../hooks/useSettings';
import MainTabs from './MainTabs';
import { ONBOARDING_ROUTE, STACK_ROUTES } from './routes';
import { PRIVACY_ROUTE } from './routes/settingsRoutes';
import { useDeepLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator();
const MAIN_ROUTES = [{ name: 'Tabs', component: MainTabs }, ...STACK_ROUTES];
// Health Connect's permission prompt, which onboarding opens, links to the privacy screen.
const ONBOARDING_ROUTES = [ONBOARDING_ROUTE, PRIVACY_ROUTE];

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

// A celebration's aria-modal hides the screens under it from VoiceOver, but not from TalkBack.
function ScreenContainer({ children }) {
  const isCovered = Boolean(useVisibleCelebration());

  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.container}
    >
      {children}
    </View>
  );
}

export default function RootNavigator() {
  const { direction } = useLocale();
  const theme = useTheme();
  const routes = useIsOnboardingComplete() ? MAIN_ROUTES : ONBOARDING_ROUTES;
  const navigationRef = useNavigationContainerRef();
  useDeepLinks(navigationRef);

  return (
    <ScreenContainer>
      <NavigationContainer
        ref={navigationRef}
        direction={direction}
        theme={createNavigationTheme(theme)}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {routes.map((route) => (
            <Stack.Screen key={route.name} navigationKey={routes[0].name} {...route} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

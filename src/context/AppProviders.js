// Starts the services and provides them, with the query cache, theme and locale.
import { QueryClientProvider } from '@tanstack/react-query';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { createTheme } from '../constants/theme';
import { createQueryClient } from './createQueryClient';
import { LocaleContext } from './LocaleContext';
import { ServicesContext } from './ServicesContext';
import { ThemeContext } from './ThemeContext';

export default function AppProviders({ services, children }) {
  const [queryClient] = useState(() => createQueryClient(services.adapters.logger));
  const { appearance, iconColor } = useStore(services.settings.store, (state) => state.settings);
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) !== 'light';
  const systemBarStyle = isDark ? 'light' : 'dark';
  const theme = useMemo(() => createTheme({ isDark, iconColor }), [isDark, iconColor]);

  useEffect(() => services.startAll(), [services]);
  // Permissions and health samples can change while the app is in the background.
  useEffect(
    () => services.lifecycle.subscribeToForeground(() => queryClient.invalidateQueries()),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>
          <LocaleContext value={services.settings.getLocale()}>
            <StatusBar style={systemBarStyle} />
            <NavigationBar style={systemBarStyle} />
            {children}
          </LocaleContext>
        </ThemeContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}

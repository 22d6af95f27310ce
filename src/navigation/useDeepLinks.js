// Opens the screen that a mamsha:// link or a tapped reminder refers to.
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../context/ServicesContext';

const LINK_PATTERN = /^mamsha:\/\/+(\w+)/;

export function useDeepLinks(navigationRef) {
  const { adapters, runLogged } = useServices();

  useEffect(() => {
    function openLink(linkName) {
      if (!navigationRef.isReady()) return;
      if (linkName === 'privacy') navigationRef.navigate('Privacy');
      // The tabs do not exist during onboarding.
      if (linkName === 'today' && navigationRef.getRootState().routeNames.includes('Tabs')) {
        navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
      }
    }

    function openUrl(url) {
      openLink(url?.match(LINK_PATTERN)?.[1]);
    }

    runLogged('Opening the initial URL', async () => openUrl(await Linking.getInitialURL()));
    const urlSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const unsubscribeFromTaps = adapters.notifier.subscribeToTaps(() => openLink('today'));
    return () => {
      urlSubscription.remove();
      unsubscribeFromTaps();
    };
  }, [navigationRef, adapters, runLogged]);
}

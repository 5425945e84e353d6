import { getStateFromPath, StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const URL_PREFIX = /^(teamwright:\/\/|https?:\/\/[^/]+)/;

function mapPathsByName(routes) {
  return Object.fromEntries(
    routes.filter(route => route.path).map(route => [route.name, route.path]),
  );
}

const LINK_CONFIG = {
  screens: {
    Tabs: { screens: mapPathsByName(TAB_ROUTES) },
    ...mapPathsByName(STACK_ROUTES),
  },
};

/** Opens the screen that `url` names. An unknown URL is ignored. */
export function openLink(navigation, url) {
  const route = getStateFromPath(url.replace(URL_PREFIX, ''), LINK_CONFIG)
    ?.routes[0];
  if (route?.state) {
    const tab = route.state.routes[0];
    navigation.navigate(
      'Tabs',
      { screen: tab.name, params: tab.params },
      { pop: true },
    );
  } else if (route) {
    navigation.dispatch(StackActions.push(route.name, route.params));
  }
}

/** Holds the latest incoming URL until it is cleared, so a link survives signing in. */
export function usePendingLink() {
  const [url, setUrl] = useState(null);

  useEffect(() => {
    Linking.getInitialURL().then(setUrl);
    const subscription = Linking.addEventListener('url', event =>
      setUrl(event.url),
    );
    return () => subscription.remove();
  }, []);

  return { url, clearUrl: useCallback(() => setUrl(null), []) };
}

import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';
import { QueryProvider } from '../api/QueryProvider';
import { useScreenViewRecorder } from '../api/usage';
import { selectSession } from '../store/session';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeProvider';
import { AuthStack } from './AuthStack';
import { SignedInRoot } from './SignedInRoot';

const REFETCH_AFTER_MS = 30_000;

function Navigation({ children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const queryClient = useQueryClient();
  const recordScreenView = useScreenViewRecorder();
  const routeKeyRef = useRef();

  function handleRouteChange() {
    const route = navigationRef.getCurrentRoute();
    if (!route || route.key === routeKeyRef.current) {
      return;
    }
    routeKeyRef.current = route.key;
    recordScreenView(route.name);
    // Tabs and lower stack screens stay mounted, so returning to one does not refetch by itself.
    queryClient.refetchQueries(
      {
        type: 'active',
        stale: true,
        predicate: query =>
          Date.now() - query.state.dataUpdatedAt > REFETCH_AFTER_MS,
      },
      { cancelRefetch: false },
    );
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleRouteChange}
      onStateChange={handleRouteChange}
    >
      {children}
    </NavigationContainer>
  );
}

export function RootNavigator({ pendingLink }) {
  const { isRestored, memberId } = useSelector(selectSession);

  if (!isRestored) {
    return null;
  }
  return (
    // The key discards every screen and cached response when the member changes.
    <QueryProvider key={memberId} memberId={memberId}>
      <Navigation>
        {memberId ? <SignedInRoot pendingLink={pendingLink} /> : <AuthStack />}
      </Navigation>
    </QueryProvider>
  );
}

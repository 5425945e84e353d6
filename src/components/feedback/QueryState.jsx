import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ScreenBody } from '../layout/Screen';
import { EmptyState } from './EmptyState';
import { Banner } from './Notice';
import { Skeleton } from './Skeleton';

export function hasUsableData({ data, error }) {
  return data !== undefined && !error?.isUnavailable;
}

export function NotFoundState({ message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = navigation.canGoBack() && {
    label: t('actions.goBack'),
    variant: 'secondary',
    onPress: () => navigation.goBack(),
  };
  return (
    <EmptyState
      icon="map-marker-question-outline"
      tone="neutral"
      title={t('states.notFoundTitle')}
      message={message}
      action={goBack}
    />
  );
}

/** What to show in place of a query's data: loading, offline, not found or error. */
export function QueryFallback({ query, skeleton = <Skeleton /> }) {
  const { t } = useTranslation();
  const retry = {
    label: t('actions.retry'),
    variant: 'secondary',
    onPress: () => query.refetch(),
  };

  if (query.isPaused || query.error?.isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('errors.offline')}
        message={t('states.offlineMessage')}
        action={retry}
      />
    );
  }
  if (query.error?.isUnavailable) {
    return <NotFoundState message={query.error.message} />;
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('states.errorTitle')}
        message={query.error.message}
        action={retry}
      />
    );
  }
  return skeleton;
}

/** Says that the data on screen is the last synced copy, and why. */
export function RefreshNotice({ query }) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || query.error?.isOffline;
  if (!hasUsableData(query) || !(isOffline || query.error)) {
    return null;
  }
  const retry = query.isFetchNextPageError
    ? query.fetchNextPage
    : query.refetch;
  return (
    <View className="mb-2">
      <Banner
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        message={t(isOffline ? 'states.offlineCopy' : 'states.refreshFailed')}
        action={
          query.error && { label: t('actions.retry'), onPress: () => retry() }
        }
      />
    </View>
  );
}

/** Calls `children(data)` once the query has data, and shows its other states. */
export function QueryState({ query, skeleton, children }) {
  if (!hasUsableData(query)) {
    return (
      <ScreenBody>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScreenBody>
    );
  }
  return (
    <>
      <RefreshNotice query={query} />
      {children(query.data)}
    </>
  );
}

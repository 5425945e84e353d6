import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../../constants/tokens';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  hasUsableData,
  QueryFallback,
  RefreshNotice,
} from '../feedback/QueryState';

const FLOATING_BUTTON_CLEARANCE = 88;

/**
 * A paged list with every state. `query.data` is the array of items, as
 * `createListOptions` gives it. Other props go to the FlatList.
 */
export function QueryList({
  query,
  header,
  empty,
  skeleton,
  onRefresh,
  ...props
}) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh ?? query.refetch);
  const hasData = hasUsableData(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <View className="flex-1">
      <RefreshNotice query={query} />
      <FlatList
        data={hasData ? query.data : undefined}
        keyExtractor={item => item.id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          hasData ? empty : <QueryFallback query={query} skeleton={skeleton} />
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('states.loading')} />
          ) : null
        }
        onEndReached={loadNextPage}
        refreshControl={<RefreshControl {...refreshProps} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + FLOATING_BUTTON_CLEARANCE },
        ]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4 },
});

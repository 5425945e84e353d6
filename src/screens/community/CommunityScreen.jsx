import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useThreads } from '../../api/threads';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { SearchInput } from '../../components/controls/SearchInput';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { SplitRow } from '../../components/layout/SplitRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useResultListRef } from '../../hooks/useResultListRef';
import { ActivityButton } from '../activity/ActivityButton';
import { ThreadCard } from './ThreadCard';
import { KindFilter, SortMenu, TagFilter } from './ThreadFilters';

const renderThread = ({ item }) => <ThreadCard thread={item} />;

function ThreadCount({ page, isLoading }) {
  const { t } = useTranslation('community');
  const countKey = page?.isCountCapped ? 'list.cappedCount' : 'list.count';
  return (
    <View aria-live="polite" className="grow items-start">
      {isLoading && (
        <ActivityIndicator size={16} aria-label={t('states.loading')} />
      )}
      {page && !isLoading && (
        <Text variant="caption" color="muted">
          {t(countKey, { count: page.totalCount })}
        </Text>
      )}
    </View>
  );
}

function NoThreads({ isFiltered, onClearFilters, onStart }) {
  const { t } = useTranslation('community');
  const startAction = {
    label: t('newThread'),
    icon: 'pencil',
    onPress: onStart,
  };
  return isFiltered ? (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('list.noResultsTitle')}
      message={t('list.noResultsMessage')}
      action={{
        label: t('actions.clearFilters'),
        variant: 'secondary',
        onPress: onClearFilters,
      }}
      secondaryAction={startAction}
    />
  ) : (
    <EmptyState
      icon="forum-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={startAction}
    />
  );
}

/** `kind` and `tag` are route params, so that a thread's tag can open a filtered list. */
export function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { kind, tag } = route.params ?? {};
  const [sort, setSort] = useState('newest');
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const filters = useMemo(() => ({ q, kind, tag, sort }), [q, kind, tag, sort]);
  const { query, firstPage } = useThreads(filters);
  const listRef = useResultListRef(filters);
  const isFiltered = Boolean(q || kind || tag);
  const isCommunityEmpty = !isFiltered && query.data?.length === 0;
  // The other states have their own button, which the floating one would cover on a small phone.
  const hasFloatingButton = query.isLoading || query.data?.length > 0;

  function clearFilters() {
    setSearchText('');
    navigation.setParams({ kind: undefined, tag: undefined });
  }

  const startThread = () => navigation.navigate('NewThread', { kind });

  return (
    <Screen>
      <TabHeader title={t('tabs.Community')}>
        <ActivityButton />
      </TabHeader>
      <View className="px-5 pb-2">
        <SearchInput
          placeholder={t('list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <KindFilter
        kind={kind}
        onChange={value => navigation.setParams({ kind: value })}
      />
      <QueryList
        ref={listRef}
        query={query}
        renderItem={renderThread}
        header={
          isCommunityEmpty ? null : (
            <SplitRow className="-mb-3 -mt-1 gap-x-4">
              <ThreadCount
                page={firstPage}
                isLoading={query.isPlaceholderData}
              />
              <TagFilter
                tag={tag}
                onChange={value => navigation.setParams({ tag: value })}
              />
              <SortMenu sort={sort} onChange={setSort} />
            </SplitRow>
          )
        }
        empty={
          <NoThreads
            isFiltered={isFiltered}
            onClearFilters={clearFilters}
            onStart={startThread}
          />
        }
      />
      {hasFloatingButton && (
        <FloatingButton
          icon="pencil"
          label={t('newThread')}
          onPress={startThread}
        />
      )}
    </Screen>
  );
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchInput } from '../../components/controls/SearchInput';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ActivityButton } from '../activity/ActivityButton';
import { DiscoverList } from './DiscoverList';
import { FilterChips } from './FilterChips';
import { useDiscoverFilters } from './useDiscoverFilters';

export function DiscoverScreen() {
  const { t } = useTranslation('discover');
  const { searchText, setSearchText, filters, setFilters, params, clearAll } =
    useDiscoverFilters();
  const filterBySkill = useCallback(
    skill => setFilters(current => ({ ...current, skill: [skill] })),
    [setFilters],
  );

  return (
    <Screen>
      <TabHeader title={t('tabs.Discover')}>
        <ActivityButton />
      </TabHeader>
      <View className="gap-2 pb-1">
        <View className="px-5">
          <SearchInput
            placeholder={t('searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <FilterChips filters={filters} onChange={setFilters} />
      </View>
      <DiscoverList
        params={params}
        onPressSkill={filterBySkill}
        onClear={clearAll}
      />
    </Screen>
  );
}

import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { collapseWhitespace } from '../../utils/text';
import { buildQueryParams, NO_FILTERS } from './filters';

/** The search text and filters of Discover. A `skill` or `q` route param replaces them all. */
export function useDiscoverFilters() {
  const navigation = useNavigation();
  const { skill: routeSkill, q: routeQuery } = useRoute().params ?? {};
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const typedQuery = collapseWhitespace(searchText);
  const debouncedQuery = useDebouncedValue(typedQuery);
  // Clearing the field takes effect without the delay.
  const q = typedQuery && debouncedQuery;

  useEffect(() => {
    if (routeSkill || routeQuery) {
      setFilters({ ...NO_FILTERS, skill: routeSkill ? [routeSkill] : [] });
      setSearchText(routeQuery ?? '');
      navigation.setParams({ skill: undefined, q: undefined });
    }
  }, [navigation, routeSkill, routeQuery]);

  return {
    searchText,
    setSearchText,
    filters,
    setFilters,
    params: useMemo(() => buildQueryParams(filters, q), [filters, q]),
    clearAll() {
      setSearchText('');
      setFilters(NO_FILTERS);
    },
  };
}

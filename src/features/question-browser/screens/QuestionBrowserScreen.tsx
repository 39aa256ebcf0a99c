import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualListGroup } from '@/components/ui/VirtualListGroup';
import { formatCount } from '@/lib/format';
import { spacing } from '@/theme/tokens';

import { FilterChips } from '../components/FilterChips';
import { FilterSheet } from '../components/FilterSheet';
import { NoResults } from '../components/NoResults';
import { SearchResultRow } from '../components/SearchResultRow';
import { useQuestionSearch } from '../hooks/use-question-search';
import { countTagFilters, EMPTY_FILTERS } from '../utils/browser-filters';

export function QuestionBrowserScreen() {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { query, searchKey, loadMore } = useQuestionSearch(searchText, filters);

  if (!query.isSuccess) {
    return (
      <Screen header={<Header title="Questions" />}>
        <QueryFallback query={query} blockHeights={[52, 44, 360]} />
      </Screen>
    );
  }
  const { results, totalCount, terms, filters: appliedFilters } = query.data;

  function openFilterSheet() {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  function resetSearch() {
    setSearchText('');
    setFilters(EMPTY_FILTERS);
  }

  const filterButton = (
    <IconButton
      icon={SlidersHorizontal}
      label="Filters"
      color={countTagFilters(filters) > 0 ? 'primaryText' : 'text'}
      onPress={openFilterSheet}
    />
  );

  return (
    <Screen layout="fixed" header={<Header title="Questions" actions={filterButton} />}>
      <View style={styles.searchBar}>
        <SearchField label="Search questions" value={searchText} onChangeText={setSearchText} />
      </View>
      <VirtualListGroup
        items={results}
        getKey={(result) => result.id}
        scrollResetKey={searchKey}
        onEndReached={loadMore}
        header={
          <>
            <FilterChips filters={filters} onChange={setFilters} />
            <LiveText variant="footnote" weight="semibold" color="textMuted" style={styles.count}>
              {formatCount(totalCount, 'question')}
            </LiveText>
          </>
        }
        renderRow={(result) => (
          <SearchResultRow
            result={result}
            terms={terms}
            isNoteVisible={appliedFilters.statuses.includes('noted')}
          />
        )}
        emptyState={<NoResults terms={terms} filters={appliedFilters} onReset={resetSearch} />}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          matchCount={totalCount}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  count: { marginLeft: spacing.xs },
});

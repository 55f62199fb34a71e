import { useCallback } from 'react';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { SCREEN_SCROLL_PROPS } from '../../components/layout/ScrollScreen';
import { useCollapsingTitle } from '../../hooks/useCollapsingTitle';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePullToSync } from '../../hooks/usePullToSync';
import { selectPatternSummaries } from '../../store/patterns/patternSelectors';
import { PatternListEmptyState } from './list/PatternListEmptyState';
import { PatternListHeader } from './list/PatternListHeader';
import { PatternListHeaderItems } from './list/PatternListHeaderItems';
import { PatternRow } from './list/PatternRow';
import { SizeFilterSheet } from './list/SizeFilterSheet';
import { usePatternFilter } from './list/usePatternFilter';

export function PatternListScreen({ navigation }) {
  const summaries = useSelector(selectPatternSummaries);
  const filter = usePatternFilter(summaries);
  const filterSheet = useDisclosure();
  const titleProps = useCollapsingTitle('Patterns');
  const refreshProps = usePullToSync();
  const hasPatterns = summaries.length > 0;

  const addPattern = () => navigation.navigate('PatternForm');
  const openPattern = useCallback(
    (patternId) => navigation.navigate('PatternDetail', { patternId }),
    [navigation],
  );

  return (
    <>
      <PatternListHeaderItems
        hasPatterns={hasPatterns}
        selectedSizeCount={filter.sizes.length}
        onOpenFilter={filterSheet.open}
        onAdd={addPattern}
      />
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        {...titleProps}
        {...refreshProps}
        data={filter.matches}
        keyExtractor={({ pattern }) => pattern.id}
        renderItem={({ item }) => (
          <PatternRow
            pattern={item.pattern}
            projectCount={item.projectCount}
            onOpen={openPattern}
          />
        )}
        ListHeaderComponent={<PatternListHeader patternCount={summaries.length} filter={filter} />}
        ListEmptyComponent={
          <PatternListEmptyState
            hasPatterns={hasPatterns}
            onAdd={addPattern}
            onImport={() => navigation.navigate('Import', { kind: 'pattern' })}
            onResetFilter={filter.resetFilter}
          />
        }
      />
      {filterSheet.isOpen && <SizeFilterSheet filter={filter} onClose={filterSheet.close} />}
    </>
  );
}

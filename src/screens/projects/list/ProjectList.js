import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { HeaderItems } from '../../../components/layout/HeaderItems';
import { SCREEN_SCROLL_PROPS } from '../../../components/layout/ScrollScreen';
import { filterProjectsByStatus, searchProjects } from '../../../domain/projects/projectSearch';
import { useCollapsingTitle } from '../../../hooks/useCollapsingTitle';
import { usePullToSync } from '../../../hooks/usePullToSync';
import { selectProjectSummaries } from '../../../store/projects/projectSelectors';
import { preferencesChanged, selectPreference } from '../../../store/settings/preferencesSlice';
import { ProjectListActions } from './ProjectListActions';
import { ProjectListEmptyState } from './ProjectListEmptyState';
import { ProjectListHeader } from './ProjectListHeader';
import { ProjectRow } from './ProjectRow';
import { StatusFilterMenu } from './StatusFilterMenu';

export function ProjectList({ onReorder }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const titleProps = useCollapsingTitle('Projects');
  const refreshProps = usePullToSync();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const statusFilter = useSelector((state) => selectPreference(state, 'projectStatusFilter'));
  const allSummaries = useSelector(selectProjectSummaries);
  const summaries = useMemo(
    () => filterProjectsByStatus(allSummaries, statusFilter),
    [allSummaries, statusFilter],
  );
  const matchingSummaries = useMemo(
    () => searchProjects(summaries, deferredQuery),
    [summaries, deferredQuery],
  );
  const openProject = useCallback(
    (projectId) => navigation.navigate('ProjectDetail', { projectId }),
    [navigation],
  );

  function setStatusFilter(projectStatusFilter) {
    dispatch(preferencesChanged({ projectStatusFilter }));
  }

  function showAllProjects() {
    setQuery('');
    setStatusFilter('all');
  }

  function openNewProjectForm() {
    const initialFields = statusFilter === 'all' ? {} : { status: statusFilter };
    navigation.navigate('ProjectForm', { initialFields });
  }

  return (
    <>
      <HeaderItems
        left={<StatusFilterMenu statusFilter={statusFilter} onChange={setStatusFilter} />}
        right={
          <ProjectListActions
            onReorder={statusFilter === 'want' && summaries.length > 0 ? onReorder : undefined}
            onOpenPatterns={() => navigation.navigate('PatternList')}
            onAdd={openNewProjectForm}
          />
        }
      />
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        {...titleProps}
        {...refreshProps}
        data={matchingSummaries}
        renderItem={({ item }) => <ProjectRow summary={item} onOpen={openProject} />}
        ListHeaderComponent={
          <ProjectListHeader
            statusFilter={statusFilter}
            projectCount={summaries.length}
            query={query}
            onQueryChange={setQuery}
          />
        }
        ListEmptyComponent={
          <ProjectListEmptyState
            statusFilter={statusFilter}
            hasProjects={allSummaries.length > 0}
            isSearching={summaries.length > 0}
            onAdd={openNewProjectForm}
            onShowAll={showAllProjects}
          />
        }
      />
    </>
  );
}

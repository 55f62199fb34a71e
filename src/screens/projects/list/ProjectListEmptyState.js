import { EmptyState } from '../../../components/display/EmptyState';
import { DressIllustration } from '../../../components/illustrations/DressIllustration';

const EMPTY_TEXTS = {
  all: {
    title: 'No projects yet',
    message: 'Plan what you want to sew, and see what it takes from your stash.',
  },
  want: {
    title: 'Nothing in your queue',
    message: 'Add what you want to sew next, then put it in sewing order.',
  },
  inProgress: {
    title: 'Nothing in progress',
    message: 'Start something new, or pick a project from your queue.',
  },
  completed: {
    title: 'Nothing completed yet',
    message: 'Everything you finish will be here, with what it cost.',
  },
};

export function ProjectListEmptyState({
  statusFilter,
  hasProjects,
  isSearching,
  onAdd,
  onShowAll,
}) {
  const showAllAction = { label: 'Show all projects', onPress: onShowAll };

  if (isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title="No matching projects"
        message="Try another word from the name of the project or its pattern."
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      illustration={<DressIllustration />}
      {...EMPTY_TEXTS[hasProjects ? statusFilter : 'all']}
      action={{ label: 'Add project', icon: 'plus', onPress: onAdd }}
      secondaryAction={hasProjects ? showAllAction : undefined}
    />
  );
}

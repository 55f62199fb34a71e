import { ListRow } from '../../components/display/ListRow';
import { IconCircle } from '../../components/icons/IconCircle';
import { formatCount, joinDetails } from '../../domain/text';

function formatGroups(groups) {
  return joinDetails(groups.map(({ countText }) => countText));
}

export function RestoreSummary({ summary }) {
  const { added, updated, removed, editedSince, photoCount } = summary;
  const addedText = joinDetails([
    formatGroups(added),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ]);
  const rows = [
    { title: 'Will be added', icon: 'plus', tone: 'success', text: addedText },
    { title: 'Will be updated', icon: 'update', tone: 'primary', text: formatGroups(updated) },
    {
      title: 'Will be deleted, as in the backup',
      icon: 'minus',
      tone: 'warning',
      text: formatGroups(removed),
    },
    {
      title: 'Newer here, so kept',
      icon: 'check',
      tone: 'neutral',
      text: formatGroups(editedSince),
    },
  ];

  return rows
    .filter(({ text }) => text !== '')
    .map(({ title, icon, tone, text }) => (
      <ListRow
        key={title}
        title={title}
        subtitle={text}
        leading={<IconCircle name={icon} tone={tone} />}
      />
    ));
}

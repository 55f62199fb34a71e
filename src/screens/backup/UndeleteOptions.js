import { SwitchField } from '../../components/form/SwitchField';
import { SectionCard } from '../../components/layout/SectionCard';
import { formatNameList } from '../../domain/text';

/** One switch for each of `groups`. Its form field is named after the group's record type. */
export function UndeleteOptions({ groups }) {
  return (
    <SectionCard icon="delete-restore" title="Deleted since this backup">
      {groups.map(({ type, countText, names }) => (
        <SwitchField
          key={type}
          name={type}
          label={`Bring back ${countText}`}
          hint={names.length > 0 && formatNameList(names)}
        />
      ))}
    </SectionCard>
  );
}

import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { TextButton } from '../../components/controls/TextButton';
import { ListRow } from '../../components/display/ListRow';
import { IconCircle } from '../../components/icons/IconCircle';
import { Card } from '../../components/layout/Card';
import { formatCount, formatNameList, joinDetails } from '../../domain/text';

const KIND_OPTIONS = [
  { value: 'fabric', label: 'Fabrics' },
  { value: 'notion', label: 'Notions' },
  { value: 'pattern', label: 'Patterns' },
];

function describeTable({ rows, totalRowNumbers }) {
  const rowNoun = totalRowNumbers.length === 1 ? 'row' : 'rows';
  return joinDetails([
    formatCount(rows.length, 'row'),
    totalRowNumbers.length > 0 &&
      `totals in ${rowNoun} ${formatNameList(totalRowNumbers)} left out`,
  ]);
}

export function FileCard({ spreadsheet, kind, isPicking, onChangeKind, onChooseFile }) {
  return (
    <Card>
      <ListRow
        leading={<IconCircle name="file-delimited-outline" size={40} />}
        title={spreadsheet.fileName}
        subtitle={describeTable(spreadsheet.table)}
        trailing={
          <TextButton
            label="Change"
            aria-label="Change file"
            disabled={isPicking}
            onPress={onChooseFile}
          />
        }
      />
      <SegmentedControl
        label="Import as"
        options={KIND_OPTIONS}
        value={kind}
        onChange={onChangeKind}
      />
    </Card>
  );
}

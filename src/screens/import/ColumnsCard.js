import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/display/Notice';
import { SectionCard } from '../../components/layout/SectionCard';
import { IMPORT_FIELDS } from '../../domain/import/columns/importFields';
import { IGNORED_COLUMN } from '../../domain/import/columns/columnMapping';
import { formatNameList } from '../../domain/text';
import { ColumnRow } from './ColumnRow';

function listFieldOptions(kind) {
  return [
    { value: null, label: 'Add to notes' },
    { value: IGNORED_COLUMN, label: 'Leave out' },
    ...Object.entries(IMPORT_FIELDS[kind]).map(([value, { label }]) => ({ value, label })),
  ];
}

function describeMapping(columns, mapping) {
  const describeColumns = (fieldName, outcome) => {
    const headers = columns
      .filter((column, index) => mapping[index] === fieldName)
      .map(({ header }) => `“${header}”`);
    return headers.length > 0 ? `${formatNameList(headers)} ${outcome}` : '';
  };
  const description = `${describeColumns(null, 'will go into the notes.')} ${describeColumns(IGNORED_COLUMN, 'will be left out.')}`;
  return description.trim() || 'Every column is matched.';
}

/** Summarizes the column matching. It is expanded on request, or while a required field lacks a column. */
export function ColumnsCard({ columns, kind, mapping, mappingError, onAssign }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const options = listFieldOptions(kind);
  const toggleLabel = isExpanded ? 'Hide' : 'Review';

  function assignField(columnIndex, fieldName) {
    // Keeps the card open when this assignment resolves `mappingError`.
    setIsExpanded(true);
    onAssign(columnIndex, fieldName);
  }

  return (
    <SectionCard
      icon="view-column-outline"
      title="Columns"
      action={
        !mappingError && {
          label: toggleLabel,
          'aria-label': `${toggleLabel} columns`,
          onPress: () => setIsExpanded(!isExpanded),
        }
      }
    >
      {mappingError && <Notice tone="warning" message={`${mappingError} Choose one below.`} />}
      {isExpanded || mappingError ? (
        columns.map((column, index) => (
          <ColumnRow
            key={column.cellIndex}
            column={column}
            fieldName={mapping[index]}
            options={options}
            onChange={(fieldName) => assignField(index, fieldName)}
          />
        ))
      ) : (
        <AppText variant="secondary">{describeMapping(columns, mapping)}</AppText>
      )}
    </SectionCard>
  );
}

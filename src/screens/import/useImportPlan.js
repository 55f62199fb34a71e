import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { assignColumn } from '../../domain/import/columns/columnMapping';
import { detectKind } from '../../domain/import/columns/detectKind';
import { matchColumns } from '../../domain/import/columns/matchColumns';
import { planImport } from '../../domain/import/planImport';
import { readRows } from '../../domain/import/readRows';
import { deriveRowIds } from '../../domain/import/rowIds';
import { selectRecordTable } from '../../store/records/recordSelectors';
import { selectCurrency } from '../../store/settings/settingSelectors';

/** Holds the owner's choices for `table`, and returns the plan that they give. It writes nothing. */
export function useImportPlan(table, initialKind) {
  const [kind, setKind] = useState(() => initialKind ?? detectKind(table));
  const [editedMappingsByKind, setEditedMappingsByKind] = useState({});
  const [answers, setAnswers] = useState({});
  const currency = useSelector(selectCurrency);
  const recordsById = useSelector((state) => selectRecordTable(state, kind));

  const mapping = useMemo(
    () => editedMappingsByKind[kind] ?? matchColumns(table.columns, kind),
    [editedMappingsByKind, table, kind],
  );
  const rowIds = useMemo(() => deriveRowIds(table.rows, kind), [table, kind]);
  const readResult = useMemo(
    () => readRows(table, { kind, mapping, answers, currency }),
    [table, kind, mapping, answers, currency],
  );
  const plan = useMemo(
    () => planImport(readResult, { rowIds, recordsById, answers }),
    [readResult, rowIds, recordsById, answers],
  );

  return {
    plan,
    kind,
    mapping,
    answers,
    hasChoices: Object.keys(answers).length + Object.keys(editedMappingsByKind).length > 0,
    setKind,
    answerQuestion: (key, value) => setAnswers({ ...answers, [key]: value }),
    assignField: (columnIndex, fieldName) =>
      setEditedMappingsByKind({
        ...editedMappingsByKind,
        [kind]: assignColumn(mapping, columnIndex, fieldName),
      }),
  };
}

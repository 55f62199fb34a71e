import { FlatList, StyleSheet, View } from 'react-native';

import { SCREEN_SCROLL_PROPS } from '../../components/layout/ScrollScreen';
import { spacing } from '../../theme/layout';
import { ColumnsCard } from './ColumnsCard';
import { FileCard } from './FileCard';
import { ImportActionBar } from './ImportActionBar';
import { PreviewRow } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';
import { QuestionsCard } from './QuestionsCard';
import { useImportPlan } from './useImportPlan';
import { useImportSubmit } from './useImportSubmit';
import { useRowFilter } from './useRowFilter';

export function ImportPreview({ spreadsheet, initialKind, isPicking, onChooseFile }) {
  const { plan, kind, mapping, answers, hasChoices, setKind, answerQuestion, assignField } =
    useImportPlan(spreadsheet.table, initialKind);
  const { filters, selectedFilter, selectFilter } = useRowFilter(plan.rows);
  const submitImport = useImportSubmit(hasChoices);

  return (
    <>
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        data={selectedFilter?.rows}
        renderItem={({ item }) => <PreviewRow row={item} kind={kind} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <FileCard
              spreadsheet={spreadsheet}
              kind={kind}
              isPicking={isPicking}
              onChangeKind={setKind}
              onChooseFile={onChooseFile}
            />
            <ColumnsCard
              columns={spreadsheet.table.columns}
              kind={kind}
              mapping={mapping}
              mappingError={plan.mappingError}
              onAssign={assignField}
            />
            <QuestionsCard
              questions={plan.questions}
              openQuestionCount={plan.openQuestionCount}
              answers={answers}
              onAnswer={answerQuestion}
            />
            <PreviewSummary
              plan={plan}
              filters={filters}
              selectedFilter={selectedFilter}
              onSelectFilter={selectFilter}
            />
          </View>
        }
      />
      <ImportActionBar plan={plan} kind={kind} onImport={() => submitImport(kind, plan.newRows)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});

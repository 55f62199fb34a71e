import { FormHeader } from '../../components/form/FormHeader';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { useSpreadsheetPicker } from './useSpreadsheetPicker';

export function ImportScreen({ route }) {
  const kind = route.params?.kind;
  const { spreadsheet, isPicking, chooseFile } = useSpreadsheetPicker();

  return (
    <>
      <FormHeader title="Import" />
      {spreadsheet ? (
        <ImportPreview
          key={spreadsheet.sequenceNumber}
          spreadsheet={spreadsheet}
          initialKind={kind}
          isPicking={isPicking}
          onChooseFile={chooseFile}
        />
      ) : (
        <ImportIntro kind={kind} isPicking={isPicking} onChooseFile={chooseFile} />
      )}
    </>
  );
}

import { ScrollView } from 'react-native';

import { EmptyState } from '../../components/display/EmptyState';
import { ListRow } from '../../components/display/ListRow';
import { IconCircle } from '../../components/icons/IconCircle';
import { SpreadsheetIllustration } from '../../components/illustrations/SpreadsheetIllustration';
import { Card } from '../../components/layout/Card';
import { SCREEN_SCROLL_PROPS } from '../../components/layout/ScrollScreen';

export function ImportIntro({ kind, isPicking, onChooseFile }) {
  const listedItems = kind ? `${kind}s` : 'fabrics, notions or patterns';

  return (
    <ScrollView {...SCREEN_SCROLL_PROPS}>
      <EmptyState
        illustration={<SpreadsheetIllustration />}
        title="No need to retype it"
        message={`Bring in your ${listedItems} from the spreadsheet you already keep.`}
        action={{
          label: 'Choose a file',
          icon: 'folder-outline',
          disabled: isPicking,
          onPress: onChooseFile,
        }}
      />
      <Card>
        <ListRow
          leading={<IconCircle name="file-delimited-outline" />}
          title="Save it as “CSV UTF-8”"
          subtitle="Numbers and Google Sheets call it CSV."
        />
        <ListRow
          leading={<IconCircle name="view-column-outline" />}
          title="Keep your own columns"
          subtitle={`Each row needs only a name${kind === 'pattern' ? '' : ' and an amount'}. Extra columns go into the notes.`}
        />
        <ListRow
          leading={<IconCircle name="eye-outline" />}
          title="Check it first"
          subtitle="Nothing is added until you say so."
        />
      </Card>
    </ScrollView>
  );
}

import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/display/Notice';
import { Card } from '../../components/layout/Card';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ExportRow } from './ExportRow';
import { useCsvSharing } from './useCsvSharing';

const DESCRIPTIONS_BY_TYPE = {
  fabric: 'stock and cost',
  notion: 'stock and cost',
  project: 'cost and profit',
  pattern: 'sources and sizes',
};

export function ExportScreen() {
  const navigation = useNavigation();
  const { sharingType, shareRecords } = useCsvSharing();

  return (
    <ScrollScreen title="Export">
      <ScreenTitle
        title="Export"
        subtitle="Each list is a CSV file for Numbers, Excel or Google Sheets."
      />
      <Card>
        {Object.entries(DESCRIPTIONS_BY_TYPE).map(([type, description]) => (
          <ExportRow
            key={type}
            type={type}
            description={description}
            isSharing={sharingType === type}
            onShare={shareRecords}
          />
        ))}
      </Card>
      <Notice
        message="A spreadsheet leaves out your photos and stock history. A backup keeps everything."
        action={{ label: 'Make a backup', onPress: () => navigation.navigate('Backup') }}
      />
    </ScrollScreen>
  );
}

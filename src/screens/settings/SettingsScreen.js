import { RefreshControl, ScrollView } from 'react-native';

import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { SCREEN_SCROLL_PROPS } from '../../components/layout/ScrollScreen';
import { useCollapsingTitle } from '../../hooks/useCollapsingTitle';
import { usePullToSync } from '../../hooks/usePullToSync';
import { SyncStatusCard } from '../sync/SyncStatusCard';
import { AboutGroup } from './AboutGroup';
import { DirectoryLinkRow } from './DirectoryLinkRow';
import { PreferencesGroup } from './PreferencesGroup';
import { PrivacyCard } from './PrivacyCard';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function SettingsScreen({ navigation }) {
  const titleProps = useCollapsingTitle('Settings');
  const refreshProps = usePullToSync();

  return (
    <ScrollView
      {...SCREEN_SCROLL_PROPS}
      {...titleProps}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <ScreenTitle title="Settings" />
      <SyncStatusCard />
      <SettingsGroup>
        <SettingsRow
          icon="chart-bar"
          title="Year in review"
          onPress={() => navigation.navigate('YearReview')}
        />
      </SettingsGroup>
      <SettingsGroup title="Your lists">
        <DirectoryLinkRow directoryType="materialType" />
        <DirectoryLinkRow directoryType="notionCategory" />
        <DirectoryLinkRow directoryType="shop" />
      </SettingsGroup>
      <PreferencesGroup />
      <SettingsGroup title="Your data">
        <SettingsRow
          icon="tray-arrow-down"
          title="Import a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
        <SettingsRow
          icon="tray-arrow-up"
          title="Export spreadsheets"
          onPress={() => navigation.navigate('Export')}
        />
        <SettingsRow
          icon="backup-restore"
          title="Back up and restore"
          onPress={() => navigation.navigate('Backup')}
        />
      </SettingsGroup>
      <AboutGroup />
      <PrivacyCard />
    </ScrollView>
  );
}

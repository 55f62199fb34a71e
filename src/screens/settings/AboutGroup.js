import { Icon } from '../../components/icons/Icon';
import { useServices } from '../../hooks/useServices';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function AboutGroup() {
  const { alerts, buildInfo, system } = useServices();

  async function openCommunity() {
    try {
      await system.openUrl(buildInfo.communityUrl);
    } catch {
      alerts.showAlert({
        title: 'The link could not be opened',
        message: `You can find the community at ${buildInfo.communityUrl}`,
      });
    }
  }

  return (
    <SettingsGroup title="About Pintuck">
      {Boolean(buildInfo.communityUrl) && (
        <SettingsRow
          role="link"
          icon="forum-outline"
          title="Join the community"
          trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
          hasChevron={false}
          onPress={openCommunity}
        />
      )}
      <SettingsRow icon="information-outline" title="Version" valueText={buildInfo.version} />
    </SettingsGroup>
  );
}

import { useStore } from 'react-redux';

import { IconButton } from '../../components/controls/IconButton';
import { useServices } from '../../hooks/useServices';
import { selectShoppingListText } from '../../store/shopping/shoppingSelectors';

export function ShareListButton() {
  const store = useStore();
  const { alerts, crashReporter, sharing } = useServices();

  async function shareList() {
    try {
      await sharing.shareText(selectShoppingListText(store.getState()));
    } catch (error) {
      crashReporter.recordError(error);
      alerts.showAlert({ title: 'The list could not be shared', message: 'Please try again.' });
    }
  }

  return <IconButton icon="export-variant" label="Share list" size={22} onPress={shareList} />;
}

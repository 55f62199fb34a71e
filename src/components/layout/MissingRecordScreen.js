import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../display/EmptyState';
import { HeaderItems } from './HeaderItems';

/** Replaces a detail screen whose record was deleted, possibly on another device. */
export function MissingRecordScreen({ noun }) {
  const navigation = useNavigation();

  return (
    <>
      <HeaderItems />
      <EmptyState
        icon="trash-can-outline"
        title={`This ${noun} is gone`}
        message="It was deleted here or on another of your devices."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useConfirmation } from '../../hooks/useConfirmation';
import { saveImportedRows } from '../../store/import/importThunks';

/** Returns a function that saves once and closes the screen. Until then, leaving with `hasChoices` asks first. */
export function useImportSubmit(hasChoices) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirmDiscard } = useConfirmation();
  const isSubmittedRef = useRef(false);

  usePreventRemove(hasChoices, async ({ data }) => {
    if (isSubmittedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function submitImport(kind, rows) {
    if (!isSubmittedRef.current) {
      isSubmittedRef.current = true;
      dispatch(saveImportedRows(kind, rows));
      navigation.goBack();
    }
  };
}

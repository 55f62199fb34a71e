import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { isPositive } from '../../../domain/decimal';
import { formatNameList } from '../../../domain/text';
import { useServices } from '../../../hooks/useServices';
import { deleteRecordWithUndo } from '../../../store/records/undoableWrites';
import { selectBlockingProjects } from '../../../store/stock/historySelectors';
import { markUsedUp } from '../../../store/stock/stockThunks';

function createBlockedAlert({ kind }, projects) {
  const projectNames = formatNameList(projects.map(({ name }) => name));
  const reference = projects.length === 1 ? 'that project' : 'those projects';
  return {
    title: `This ${kind} is in use`,
    message: `It is needed for ${projectNames}. Complete ${reference} or remove it from the materials first.`,
  };
}

function createDeleteAlert({ name, onHand }) {
  const canMarkUsedUp = isPositive(onHand);
  const consequence = 'What you spent on it will no longer count in your year in review.';
  return {
    title: `Delete ${name}?`,
    message: canMarkUsedUp
      ? `${consequence} To keep its history, mark it used up instead.`
      : consequence,
    buttons: [
      { label: 'Cancel', value: 'cancel', style: 'cancel' },
      ...(canMarkUsedUp ? [{ label: 'Mark used up', value: 'markUsedUp' }] : []),
      { label: 'Delete', value: 'delete', style: 'destructive' },
    ],
  };
}

/** Returns a function that asks before deleting `stockItem`, or says why it cannot be deleted. */
export function useDeleteStockItem(stockItem) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { alerts } = useServices();
  const blockingProjects = useSelector((state) => selectBlockingProjects(state, stockItem.record));

  return async function deleteStockItem() {
    if (blockingProjects.length > 0) {
      await alerts.showAlert(createBlockedAlert(stockItem, blockingProjects));
      return;
    }
    const choice = await alerts.showAlert(createDeleteAlert(stockItem));
    if (choice === 'markUsedUp') {
      dispatch(markUsedUp(stockItem));
    } else if (choice === 'delete') {
      navigation.goBack();
      dispatch(deleteRecordWithUndo(stockItem.kind, stockItem.id, `${stockItem.name} deleted`));
    }
  };
}

import { useDispatch, useSelector } from 'react-redux';

import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectProjectToOffer } from '../../../store/stock/projectOfferSelectors';
import { addPurchaseToProject } from '../../../store/stock/stockThunks';

/** Returns a function that offers to add a stocked purchase to the project of `shoppingItem`, if any. */
export function useProjectOffer(shoppingItem) {
  const dispatch = useDispatch();
  const { confirmAction } = useConfirmation();
  const { formatQuantity } = useFormatters();
  const project = useSelector((state) => selectProjectToOffer(state, shoppingItem));

  return async function offerToProject({ unit, ...purchase }) {
    if (!project) {
      return;
    }
    const isAccepted = await confirmAction({
      title: `Use it in ${project.name}?`,
      message: `It is in your stash now. This adds ${formatQuantity(purchase.quantity, unit)} to the project’s materials.`,
      confirmLabel: 'Add to project',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      dispatch(addPurchaseToProject({ ...purchase, projectId: project.id }));
    }
  };
}

import { selectUsesByProjectId } from '../projects/costSelectors';
import { selectActiveRecord } from '../records/recordSelectors';

/**
 * Returns the project to offer a stocked `shoppingItem` to. A project that already holds the
 * line's linked item gets no offer: the line was its shortfall, which would be counted twice.
 */
export function selectProjectToOffer(state, shoppingItem) {
  const project = selectActiveRecord(state, 'project', shoppingItem?.projectId);
  const materialUses = selectUsesByProjectId(state).get(project?.id) ?? [];
  return materialUses.some(({ itemId }) => itemId === shoppingItem.itemId) ? undefined : project;
}

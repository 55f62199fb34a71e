import { groupByField } from '../grouping';
import { compareByCreation, compareByName, compareStrings } from '../ordering';
import { isActiveRecord } from '../records';
import { calculateTotalToPay, listOpenItems } from './shoppingTotals';

/**
 * @typedef {object} ShoppingGroup
 * @property {string} id The project's id, or that of `NO_PROJECT`.
 * @property {string} name
 * @property {object[]} shoppingItems In display order.
 * @property {string} subtotal Excludes bought items.
 */

export const NO_PROJECT = { id: 'no-project', name: 'No project' };

function compareByLatestPurchase(first, second) {
  return (
    compareStrings(second.boughtAt ?? '', first.boughtAt ?? '') || compareByCreation(first, second)
  );
}

/** Returns the open items, oldest first, then the bought ones, most recently bought first. */
export function sortShoppingItems(shoppingItems) {
  return [
    ...listOpenItems(shoppingItems).sort(compareByCreation),
    ...shoppingItems.filter(({ bought }) => bought).sort(compareByLatestPurchase),
  ];
}

/** Returns the queued `projects` by their value in `queuePositions`, then the others by name. */
export function sortProjectsForShopping(projects, queuePositions) {
  const getPosition = (project) => queuePositions.get(project.id) ?? Number.MAX_SAFE_INTEGER;
  return [...projects].sort(
    (first, second) =>
      getPosition(first) - getPosition(second) ||
      compareByName(first, second) ||
      compareByCreation(first, second),
  );
}

/**
 * The last group holds the items whose project is unset, deleted or not yet synced.
 *
 * @returns {ShoppingGroup[]}
 */
export function groupShoppingItems(
  shoppingItems,
  { projectsById, queuePositions, currencyDecimals },
) {
  const createGroup = ({ id, name }, groupItems) => ({
    id,
    name,
    shoppingItems: sortShoppingItems(groupItems),
    subtotal: calculateTotalToPay(groupItems, currencyDecimals),
  });

  const itemsByProjectId = groupByField(shoppingItems, 'projectId');
  const projects = [...itemsByProjectId.keys()]
    .map((projectId) => projectsById[projectId])
    .filter(isActiveRecord);
  const groups = sortProjectsForShopping(projects, queuePositions).map((project) =>
    createGroup(project, itemsByProjectId.get(project.id)),
  );
  const unassignedItems = shoppingItems.filter(
    ({ projectId }) => !isActiveRecord(projectsById[projectId]),
  );
  return unassignedItems.length > 0
    ? [...groups, createGroup(NO_PROJECT, unassignedItems)]
    : groups;
}

import { subtractDecimals, sumDecimals } from '../decimal';
import { calculateLineAmount } from '../money';

export function calculateMaterialCost(materialUse, currencyDecimals) {
  return calculateLineAmount(materialUse.quantity, materialUse.unitPriceAtUse, currencyDecimals);
}

export function calculateProjectCost(materialUses, currencyDecimals) {
  return sumDecimals(
    materialUses.map((materialUse) => calculateMaterialCost(materialUse, currencyDecimals)),
  );
}

/** Returns the sale price less `cost`, or `null` when `project` is not sold. */
export function calculateProfit(project, cost) {
  return project.sold ? subtractDecimals(project.salePrice ?? '0', cost) : null;
}

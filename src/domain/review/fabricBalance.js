import { subtractDecimals, sumDecimals } from '../decimal';

/** Returns the metres of fabric in `purchases` and in `materialUses`, and bought − used. */
export function calculateFabricBalance(purchases, materialUses) {
  const bought = sumDecimals(
    purchases.filter(({ kind }) => kind === 'fabric').map(({ quantity }) => quantity),
  );
  const used = sumDecimals(
    materialUses.filter(({ itemKind }) => itemKind === 'fabric').map(({ quantity }) => quantity),
  );
  return { bought, used, difference: subtractDecimals(bought, used) };
}

export function CurrencyScreen() {
  return null;
}

export function StockDetailScreen() {
  return null;
}

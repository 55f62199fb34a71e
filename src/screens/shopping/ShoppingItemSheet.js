export function ShoppingItemSheet() {
  return null;
}

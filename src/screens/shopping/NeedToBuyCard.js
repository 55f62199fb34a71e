export function NeedToBuyCard() {
  return null;
}

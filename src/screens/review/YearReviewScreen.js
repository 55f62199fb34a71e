export function YearReviewScreen() {
  return null;
}

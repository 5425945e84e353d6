export function PurchaseObserver() {
  return null;
}

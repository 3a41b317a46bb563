/** Whether the Trips tab shows its unread dot. */
export function useTripsBadge(): boolean {
  return false;
}

import {useUnread} from './useUnread';

/** Whether the Trips tab shows its unread dot. */
export const useTripsBadge = (): boolean => useUnread().bookingIds.length > 0;

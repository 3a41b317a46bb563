import type {Booking, BookingStatus} from '@carpool/core';
import type {IconName} from '../../components';
import type {Tone} from '../../theme';

/** The key of a booking's status text. A removal or the operator's refund has its own. */
export const statusName = ({status, endReason}: Booking) => endReason ?? status;

export const STATUS_LOOKS: Record<BookingStatus, {icon: IconName; tone: Tone}> = {
  pending_payment: {icon: 'timer-sand', tone: 'warning'},
  held: {icon: 'check-circle-outline', tone: 'success'},
  boarded: {icon: 'car-outline', tone: 'info'},
  completed: {icon: 'flag-checkered', tone: 'brand'},
  cancelled_rider: {icon: 'close-circle-outline', tone: 'neutral'},
  cancelled_driver: {icon: 'close-circle-outline', tone: 'danger'},
  no_show: {icon: 'account-clock-outline', tone: 'neutral'},
  expired: {icon: 'credit-card-off-outline', tone: 'neutral'},
};

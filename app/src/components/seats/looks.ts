import type {ColorName} from '../../theme';
import type {IconName} from '../basics/Icon';

export type SeatKind = 'driver' | 'available' | 'blocked' | 'booked' | 'selected';

interface Look {
  fill: ColorName;
  edge: ColorName;
  ink: ColorName;
  /** Each kind has its own mark, so colour never carries the meaning alone. A free seat shows its number. */
  icon?: IconName;
}

export const SEAT_LOOKS: Record<SeatKind, Look> = {
  driver: {fill: 'fill', edge: 'border', ink: 'muted', icon: 'steering'},
  available: {fill: 'moneyTint', edge: 'money', ink: 'money'},
  blocked: {fill: 'fill', edge: 'borderStrong', ink: 'muted', icon: 'close'},
  booked: {fill: 'linkTint', edge: 'link', ink: 'link', icon: 'account'},
  selected: {fill: 'brand', edge: 'brand', ink: 'onBrand', icon: 'check-bold'},
};

import {Screen} from '../../components';

export function BookingDetailScreen() {
  return <Screen title="BookingDetail" />;
}

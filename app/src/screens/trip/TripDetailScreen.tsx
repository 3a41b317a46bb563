import {Screen} from '../../components';

export function TripDetailScreen() {
  return <Screen title="TripDetail" />;
}

import {Screen} from '../../components';

export function TripsScreen() {
  return <Screen title="Trips" />;
}

import {Screen} from '../../components';

export function MyTripScreen() {
  return <Screen title="MyTrip" />;
}

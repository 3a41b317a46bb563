import {Screen} from '../../components';

export function RateScreen() {
  return <Screen title="Rate" />;
}

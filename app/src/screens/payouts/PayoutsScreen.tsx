import {Screen} from '../../components';

export function PayoutsScreen() {
  return <Screen title="Payouts" />;
}

import {Screen} from '../../components';

export function CheckoutScreen() {
  return <Screen title="Checkout" />;
}

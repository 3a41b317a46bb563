import {Screen} from '../../components';

export function PayoutSettingsScreen() {
  return <Screen title="PayoutSettings" />;
}

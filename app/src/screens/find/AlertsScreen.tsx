import {Screen} from '../../components';

export function AlertsScreen() {
  return <Screen title="Alerts" />;
}

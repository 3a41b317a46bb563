import {Screen} from '../../components';

export function BlockedScreen() {
  return <Screen title="Blocked" />;
}

import {Screen} from '../../components';

export function CheckInboxScreen() {
  return <Screen title="CheckInbox" />;
}

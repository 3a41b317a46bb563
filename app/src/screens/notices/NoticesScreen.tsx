import {Screen} from '../../components';

export function NoticesScreen() {
  return <Screen title="Notices" />;
}

import {Screen} from '../../components';

export function ProfileScreen() {
  return <Screen title="Profile" />;
}

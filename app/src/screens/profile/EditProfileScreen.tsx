import {Screen} from '../../components';

export function EditProfileScreen() {
  return <Screen title="EditProfile" />;
}

import {Screen} from '../../components';

export function DeleteAccountScreen() {
  return <Screen title="DeleteAccount" />;
}

import {Screen} from '../../components';

export function VerifyScreen() {
  return <Screen title="Verify" />;
}

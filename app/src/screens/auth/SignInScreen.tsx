import {Screen} from '../../components';

export function SignInScreen() {
  return <Screen title="SignIn" />;
}

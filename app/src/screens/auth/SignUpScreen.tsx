import {Screen} from '../../components';

export function SignUpScreen() {
  return <Screen title="SignUp" />;
}

import {Screen} from '../../components';

export function ForgotPasswordScreen() {
  return <Screen title="ForgotPassword" />;
}

import {Screen} from '../../components';

export function ResetPasswordScreen() {
  return <Screen title="ResetPassword" />;
}

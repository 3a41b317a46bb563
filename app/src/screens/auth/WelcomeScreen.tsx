import {Screen} from '../../components';

export function WelcomeScreen() {
  return <Screen title="Welcome" />;
}

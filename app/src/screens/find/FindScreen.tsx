import {Screen} from '../../components';

export function FindScreen() {
  return <Screen title="Find" />;
}

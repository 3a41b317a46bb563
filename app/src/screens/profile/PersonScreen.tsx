import {Screen} from '../../components';

export function PersonScreen() {
  return <Screen title="Person" />;
}

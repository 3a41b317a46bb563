import {Screen} from '../../components';

export function DriveScreen() {
  return <Screen title="Drive" />;
}

import {Screen} from '../../components';

export function ReportScreen() {
  return <Screen title="Report" />;
}

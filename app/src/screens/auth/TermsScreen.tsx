import {Screen} from '../../components';

export function TermsScreen() {
  return <Screen title="Terms" />;
}

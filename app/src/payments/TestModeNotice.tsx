import {useGetHealthQuery} from '../api/health';
import {Banner} from '../components';
import {t} from '../i18n';

/** Shown until the server says that its payments are real, since this app takes test cards alone. */
export function TestModeNotice() {
  const {data} = useGetHealthQuery(undefined, {refetchOnMountOrArgChange: false});
  if (data?.testPayments === false) return null;
  return <Banner icon="flask-outline" message={t('payouts.testMode')} />;
}

import {forgetAlerts} from '../alerts/forget';
import {accountDeleted} from '../members';

export const forgetElsewhere = accountDeleted.subscribe(async (_, trx, {userId}) => {
  await forgetAlerts(trx, userId);
});

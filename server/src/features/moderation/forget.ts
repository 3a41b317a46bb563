import {forgetAlerts} from '../alerts/forget';
import {forgetMessages} from '../chat/forget';
import {accountDeleted} from '../members';

export const forgetElsewhere = accountDeleted.subscribe(async (_, trx, {userId}) => {
  await trx
    .updateTable('trips')
    .set({pickupNote: ''})
    .where('driverId', '=', userId)
    .where('pickupNote', '<>', '')
    .execute();
  await trx.deleteFrom('cars').where('ownerId', '=', userId).execute();
  await forgetMessages(trx, userId);
  await forgetAlerts(trx, userId);
  await trx.deleteFrom('notices').where('userId', '=', userId).execute();
});

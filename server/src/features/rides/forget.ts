import {accountDeleted} from '../members';

/** Trips and bookings stay, for the ledger. A pickup note or a car could tell who drove. */
export const forgetDriver = accountDeleted.subscribe(async (_, trx, {userId}) => {
  await trx
    .updateTable('trips')
    .set({pickupNote: '', carModel: '', carColor: '', carPlate: null})
    .where('driverId', '=', userId)
    .where('carModel', '<>', '')
    .execute();
  await trx.deleteFrom('cars').where('ownerId', '=', userId).execute();
});

import type {EventHandler} from '../../platform/events';

/** Trips and bookings stay, for the ledger. A pickup note or a car could tell who drove. */
export const forgetDriver: EventHandler<{userId: string}> = async (_, trx, {userId}) => {
  await trx
    .updateTable('trips')
    .set({pickupNote: '', carModel: '', carColor: '', carPlate: null})
    .where('driverId', '=', userId)
    .where('carModel', '<>', '')
    .execute();
  await trx.deleteFrom('cars').where('ownerId', '=', userId).execute();
};

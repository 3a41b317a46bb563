import type {EventHandler} from '../../platform/events';

/** Trips and bookings stay, for the ledger. A pickup note may hold a home address. */
export const forgetDriver: EventHandler<{userId: string}> = async (_, trx, {userId}) => {
  await trx
    .updateTable('trips')
    .set({pickupNote: ''})
    .where('driverId', '=', userId)
    .where('pickupNote', '<>', '')
    .execute();
  await trx.deleteFrom('cars').where('ownerId', '=', userId).execute();
};

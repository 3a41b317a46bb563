import type {Car, NewCar} from '@carpool/core';
import type {Db} from '../../../platform/db/database';
import {conflict, notFound} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {lockUser} from '../../members';

const MAX_CARS = 20;
const CAR_COLUMNS = ['id', 'model', 'color', 'layout', 'plate'] as const;

const toCar = ({plate, ...car}: Omit<Car, 'plate'> & {plate: string | null}): Car =>
  plate ? {...car, plate} : car;

export async function listCars(db: Db, ownerId: string): Promise<Car[]> {
  const cars = await db
    .selectFrom('cars')
    .select(CAR_COLUMNS)
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return cars.map(toCar);
}

/** Adding the same car again gives the first one back, so a retry makes no twin. */
export const addCar = ({db, clock}: Services, ownerId: string, car: NewCar): Promise<Car> =>
  db.transaction().execute(async trx => {
    await lockUser(trx, ownerId);
    const owned = await listCars(trx, ownerId);
    const same = owned.find(
      ({model, color, layout, plate = ''}) =>
        model === car.model &&
        color === car.color &&
        layout === car.layout &&
        plate === (car.plate ?? ''),
    );
    if (same) return same;
    if (owned.length >= MAX_CARS) {
      throw conflict('too_many_cars', `You can keep up to ${MAX_CARS} cars`);
    }
    return trx
      .insertInto('cars')
      .values({...car, plate: car.plate || null, ownerId, createdAt: clock.now()})
      .returning(CAR_COLUMNS)
      .executeTakeFirstOrThrow()
      .then(toCar);
  });

/** Trips posted with the car keep its details. */
export async function removeCar(db: Db, ownerId: string, id: string): Promise<void> {
  await db
    .deleteFrom('cars')
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('car'));
}

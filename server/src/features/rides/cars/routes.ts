import {carSchema, carsSchema, emptySchema, idParamsSchema, newCarSchema} from '@carpool/core';
import type {Api} from '../../../platform/http/feature';
import type {Services} from '../../../platform/services';
import {addCar, listCars, removeCar} from './garage';

export function addCarRoutes(app: Api, services: Services): void {
  app.get(
    '/cars',
    {schema: {summary: 'List your cars, newest first', response: {200: carsSchema}}},
    async ({viewer}) => ({cars: await listCars(services.db, viewer.id)}),
  );
  app.post(
    '/cars',
    {schema: {summary: 'Add a car', body: newCarSchema, response: {201: carSchema}}},
    async ({body, viewer}, reply) =>
      reply.status(201).send(await addCar(services, viewer.id, body)),
  );
  app.delete(
    '/cars/:id',
    {schema: {summary: 'Remove a car', params: idParamsSchema, response: {200: emptySchema}}},
    async ({params, viewer}) => {
      await removeCar(services.db, viewer.id, params.id);
      return {};
    },
  );
}

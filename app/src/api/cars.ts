import type {Car, NewCar} from '@carpool/core';
import {api} from './api';

const carsApi = api.injectEndpoints({
  endpoints: build => ({
    getCars: build.query<{cars: Car[]}, void>({query: () => '/cars', providesTags: ['Cars']}),
    addCar: build.mutation<Car, NewCar>({
      query: body => ({url: '/cars', method: 'POST', body}),
      invalidatesTags: ['Cars'],
    }),
    removeCar: build.mutation<unknown, string>({
      query: id => ({url: `/cars/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Cars'],
    }),
  }),
});

export const {useGetCarsQuery: useCarsQuery, useAddCarMutation, useRemoveCarMutation} = carsApi;

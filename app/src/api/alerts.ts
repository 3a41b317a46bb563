import type {Alert, NewAlert} from '@carpool/core';
import {api} from './api';

export const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    getAlerts: build.query<Alert[], void>({
      query: () => '/alerts',
      transformResponse: ({alerts}: {alerts: Alert[]}) => alerts,
      providesTags: ['Alerts'],
    }),
    addAlert: build.mutation<Alert, NewAlert>({
      query: body => ({url: '/alerts', method: 'POST', body}),
      invalidatesTags: ['Alerts'],
    }),
    removeAlert: build.mutation<unknown, string>({
      query: id => ({url: `/alerts/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Alerts'],
    }),
  }),
});

export const {useGetAlertsQuery, useAddAlertMutation, useRemoveAlertMutation} = alertsApi;

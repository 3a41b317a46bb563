import type {MailChanges, MailSettings, Unsubscribe} from '@carpool/core';
import {api} from './api';

const mailApi = api.injectEndpoints({
  endpoints: build => ({
    getMailSettings: build.query<MailSettings, void>({query: () => '/me/mail'}),
    changeMailSettings: build.mutation<MailSettings, MailChanges>({
      query: body => ({url: '/me/mail', method: 'PATCH', body}),
      // The switch moves at once, and moves back if the change fails.
      onQueryStarted(changes, {dispatch, queryFulfilled}) {
        const {undo} = dispatch(
          mailApi.util.updateQueryData('getMailSettings', undefined, settings => {
            Object.assign(settings, changes);
          }),
        );
        queryFulfilled.catch(undo);
      },
    }),
    unsubscribe: build.mutation<unknown, Unsubscribe>({
      query: params => ({url: '/unsubscribe', method: 'POST', params}),
    }),
  }),
});

export const {useGetMailSettingsQuery, useChangeMailSettingsMutation, useUnsubscribeMutation} =
  mailApi;

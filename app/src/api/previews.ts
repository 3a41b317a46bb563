import type {Preview} from '@carpool/core';
import {api} from './api';

export const {usePreviewQuery} = api.injectEndpoints({
  endpoints: build => ({
    preview: build.query<Preview, string>({query: path => ({url: '/preview', params: {path}})}),
  }),
});

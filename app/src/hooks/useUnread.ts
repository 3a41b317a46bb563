import type {Unread} from '@carpool/core';
import {noticesApi} from '../api/notices';

const NOTHING: Unread = {bookingIds: [], tripIds: [], lists: [], notices: 0, latestNoticeId: null};

/** What the student has yet to read. NoticeWatcher keeps it fresh, so asking costs no request. */
export const useUnread = (): Unread =>
  noticesApi.endpoints.getUnread.useQueryState().data ?? NOTHING;

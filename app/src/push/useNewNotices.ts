import {SECOND, type Notice} from '@carpool/core';
import {useEffect, useState} from 'react';
import {noticesApi, useGetUnreadQuery} from '../api/notices';
import {useAppDispatch, type AppDispatch} from '../store';
import {presentNotice} from './presentNotice';
import {pushService} from './pushService';

const POLL_INTERVAL = 15 * SECOND;

function createInbox(dispatch: AppDispatch) {
  const known = new Set<string>();
  let lastChecked: string | undefined;

  function receive(notice: Notice) {
    if (notice.read || known.has(notice.id)) return;
    known.add(notice.id);
    presentNotice(dispatch, notice);
  }

  /** Reads the list when the unread ones have changed. What waited at launch isn't news. */
  async function check(count: number, latestId: string | null) {
    const version = `${count} ${latestId}`;
    if (version === lastChecked) return;
    if (count > 0) {
      const once = {subscribe: false, forceRefetch: true};
      const {data, error} = await dispatch(
        noticesApi.endpoints.getLatestNotices.initiate(undefined, once),
      );
      if (error || !data) return;
      for (const notice of [...data.notices].reverse()) {
        if (lastChecked === undefined) known.add(notice.id);
        else receive(notice);
      }
    }
    lastChecked = version;
  }

  return {receive, check};
}

/** Presents each new notice once, whether push brings it or polling finds it. */
export function useNewNotices(): void {
  const dispatch = useAppDispatch();
  const [inbox] = useState(() => createInbox(dispatch));
  const {data, fulfilledTimeStamp} = useGetUnreadQuery(undefined, {pollingInterval: POLL_INTERVAL});

  useEffect(() => pushService.onMessage(inbox.receive), [inbox]);
  useEffect(() => {
    if (data) void inbox.check(data.notices, data.latestNoticeId);
  }, [inbox, data, fulfilledTimeStamp]);
}

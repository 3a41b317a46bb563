import notifee from '@notifee/react-native';
import {renderHook, waitFor} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import {api} from '../api/api';
import {ask} from '../api/http';
import {createStore} from '../startup/createStore';
import {pushService} from './pushService';
import {useNewNotices} from './useNewNotices';

jest.mock('../api/http', () => ({...jest.requireActual('../api/http'), ask: jest.fn()}));
jest.useFakeTimers();

const notice = (id: string) =>
  ({
    id,
    kind: 'money',
    title: `Payout ${id}`,
    body: 'Sent',
    path: 'payouts',
    createdAt: '',
    read: false,
  }) as const;

test('a notice that comes by push and by polling is shown once, and an old one never', async () => {
  const stored = [notice('1')];
  jest.mocked(ask).mockImplementation(async ({url}) => ({
    data:
      url === '/notices'
        ? {notices: [...stored], nextCursor: null}
        : {bookingIds: [], tripIds: [], notices: stored.length, latestNoticeId: stored[0]?.id},
  }));
  const log = jest.spyOn(console, 'info').mockImplementation();
  const store = createStore();
  const wrapper = ({children}: PropsWithChildren) => <Provider store={store}>{children}</Provider>;
  const {unmount} = renderHook(useNewNotices, {wrapper});
  await waitFor(() => expect(ask).toHaveBeenCalledTimes(2));

  stored.unshift(notice('3'), notice('2'));
  pushService.fire(notice('2'));
  const titles = () =>
    jest.mocked(notifee.displayNotification).mock.calls.map(([{title}]) => title);
  await waitFor(() => expect(titles()).toEqual(['Payout 2', 'Payout 3']));
  expect(log).toHaveBeenCalledWith('Push: money notice 2');
  unmount();
  store.dispatch(api.util.resetApiState());
});

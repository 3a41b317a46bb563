import {act, renderHook} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';
import {noteServerTime} from '../api/serverClock';
import {today} from '../format/time';
import {useRedrawAtMidnight} from './useRedrawAtMidnight';

function useDay() {
  useRedrawAtMidnight();
  return today('UTC');
}

afterEach(() => act(() => noteServerTime(new Date().toUTCString())));

test("a phone with the wrong date redraws as soon as it hears the server's", () => {
  const {result} = renderHook(useDay);
  act(() => noteServerTime('Mon, 01 Feb 2021 15:00:00 GMT'));
  expect(result.current).toBe('2021-02-01');
});

test('also when it hears between a draw and its effects', () => {
  const {result} = renderHook(() => {
    useLayoutEffect(() => noteServerTime('Mon, 01 Feb 2021 15:00:00 GMT'), []);
    return useDay();
  });
  expect(result.current).toBe('2021-02-01');
});

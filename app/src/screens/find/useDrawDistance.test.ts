import {act, renderHook} from '@testing-library/react-native';
import {useDrawDistance} from './useDrawDistance';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('each new list draws ahead two frames after its first cards, however often it is redrawn', () => {
  const {result, rerender} = renderHook(useDrawDistance, {initialProps: null as string | null});
  const nextFrame = () => act(() => jest.runOnlyPendingTimers());
  for (const list of ['Thursday', 'Friday']) {
    for (let frame = 0; frame < 2; frame++) {
      rerender(list);
      expect(result.current).toBe(0);
      nextFrame();
    }
    expect(result.current).toBeGreaterThan(0);
  }
});

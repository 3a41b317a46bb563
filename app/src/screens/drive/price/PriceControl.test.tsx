import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {GestureRoot} from '../../../device/GestureRoot';
import {PriceControl} from './PriceControl';

jest.mock('../../../hooks/useHaptics', () => ({useHaptics: () => () => {}}));

function Price() {
  const [value, setValue] = useState('59');
  return <PriceControl value={value} onChange={setValue} />;
}

const slider = () => screen.getByRole('adjustable');
const swipe = (actionName: string) =>
  fireEvent(slider(), 'accessibilityAction', {nativeEvent: {actionName}});

test('a screen reader adjusts the price, and hears why it stops at $60', () => {
  render(<Price />, {wrapper: GestureRoot});
  // iOS reads `role` first, and has no trait for "slider".
  expect(slider().props.role).toBeUndefined();
  swipe('decrement');
  expect(slider()).toHaveAccessibilityValue({text: '$58'});

  ['increment', 'increment', 'increment'].forEach(swipe);
  expect(slider()).toHaveAccessibilityValue({text: '$60'});
  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    [expect.stringContaining('$60'), {queue: true}],
  ]);
});

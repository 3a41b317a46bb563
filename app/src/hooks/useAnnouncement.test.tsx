import {NavigationContext} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Banner, Stepper, TextField} from '../components';

const speak = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const spoken = () => speak.mock.calls.map(([message]) => message);

test('field errors are spoken in turn, and once each', () => {
  const form = (numberError?: string, expiryError?: string) => (
    <>
      <TextField label="Number" error={numberError} />
      <TextField label="Expiry" error={expiryError} />
    </>
  );
  const {rerender} = render(form());
  rerender(form('Check the number', 'Check the date'));
  rerender(form('Check the number'));
  expect(speak.mock.calls).toEqual([
    ['Check the number', {queue: true}],
    ['Check the date', {queue: true}],
  ]);
});

test('a card is heard to be declined each time, and a plain notice stays silent', () => {
  const {rerender} = render(<Banner message="Test mode" />);
  rerender(<Banner tone="danger" message="Declined" />);
  rerender(<Banner tone="danger" />);
  rerender(<Banner tone="danger" title="Declined" message="Try another card" />);
  expect(spoken()).toEqual(['Declined', 'Declined. Try another card']);
});

test('live text is spoken when it changes, not when it first appears', () => {
  const seats = (value: number) => (
    <Stepper label="Seats" value={value} min={1} max={4} onChange={() => {}} />
  );
  render(seats(1)).rerender(seats(2));
  expect(spoken()).toEqual(['2']);
});

test('a covered screen stays silent', () => {
  render(
    <NavigationContext value={{isFocused: () => false, addListener: () => () => {}} as never}>
      <Banner tone="danger" message="Declined" />
    </NavigationContext>,
  );
  expect(spoken()).toEqual([]);
});

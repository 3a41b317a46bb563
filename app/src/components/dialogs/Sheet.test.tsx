import {NavigationRouteContext, useRoute} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Component, Profiler, useState, type PropsWithChildren, type ReactNode} from 'react';
import {BackHandler, Modal, TextInput} from 'react-native';
import {GestureRoot} from '../../device/GestureRoot';
import {Text} from '../basics/Text';
import {showToast, ToastHost} from '../feedback/Toast';
import {TextField} from '../forms/TextField';
import {DiscardDialog} from './DiscardDialog';
import {OverlayHost} from './Overlay';
import {Sheet} from './Sheet';

let backListeners: ((event: never) => unknown)[] = [];
const pressBack = () => act(() => void backListeners.findLast(listener => listener({} as never)));

beforeEach(() => {
  jest.useFakeTimers();
  // The bottom sheet warns that it has no real scroll view here.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return {remove: () => (backListeners = backListeners.filter(other => other !== listener))};
  });
});

const show = (content: ReactNode, onCommit = () => {}) =>
  render(
    <Profiler id="app" onRender={onCommit}>
      <GestureRoot>
        <OverlayHost>
          <Text>Screen</Text>
          {content}
        </OverlayHost>
        <ToastHost />
      </GestureRoot>
    </Profiler>,
  );

function CardSheet({dismissible = true}) {
  const [open, setOpen] = useState(true);
  const [asking, setAsking] = useState(false);
  const [digits, setDigits] = useState('');
  return (
    <Sheet
      visible={open}
      title="Card"
      dismissible={dismissible}
      onClose={() => (digits ? setAsking(true) : setOpen(false))}>
      <TextField
        label="Number"
        value={digits}
        onChangeText={text => setDigits(text.replace(/\D/g, ''))}
      />
      <DiscardDialog
        visible={asking}
        onCancel={() => setAsking(false)}
        onConfirm={() => setOpen(false)}
      />
    </Sheet>
  );
}

test("a sheet opens in the app's own window, and hides the screen but not a toast", () => {
  show(<CardSheet />);
  act(() => showToast('Saved'));
  expect(screen.getByLabelText('Number')).toBeOnTheScreen();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(screen.queryByText('Screen')).toBeNull();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  pressBack();
  expect(screen.queryByLabelText('Number')).toBeNull();
  expect(screen.getByText('Screen')).toBeOnTheScreen();
  expect(backListeners).toHaveLength(0);
});

test('Back closes only the dialog over a sheet, and confirming closes both', () => {
  show(<CardSheet />);
  fireEvent.changeText(screen.getByLabelText('Number'), '4');
  pressBack();
  expect(screen.queryByLabelText('Number')).toBeNull();
  pressBack();
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('4');

  pressBack();
  fireEvent.press(screen.getByText('Discard'));
  expect(screen.queryByLabelText('Number', {includeHiddenElements: true})).toBeNull();
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('Back neither closes a sheet that must stay nor leaves its screen', () => {
  const leaveScreen = jest.fn();
  const screenListener = BackHandler.addEventListener('hardwareBackPress', leaveScreen);
  show(<CardSheet dismissible={false} />);
  pressBack();
  expect(screen.getByLabelText('Number')).toBeOnTheScreen();
  expect(leaveScreen).not.toHaveBeenCalled();
  screenListener.remove();
});

test('a field in a sheet never falls back to its old text, yet its owner has the last word', () => {
  const onCommit = jest.fn();
  show(<CardSheet />, onCommit);
  const drawn = new Set();
  onCommit.mockImplementation(() => drawn.add(screen.UNSAFE_getByType(TextInput).props.value));
  fireEvent.changeText(screen.getByLabelText('Number'), '4');
  expect([...drawn]).toEqual(['4']);

  fireEvent.changeText(screen.getByLabelText('Number'), '4x');
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('4');
  onCommit.mockReset();
});

test("a sheet's content has its screen's route", () => {
  const RouteName = () => <Text>{useRoute().name}</Text>;
  show(
    <NavigationRouteContext value={{key: 'a', name: 'Checkout'}}>
      <Sheet visible title="Card" onClose={() => {}}>
        <RouteName />
      </Sheet>
    </NavigationRouteContext>,
  );
  expect(screen.getByText('Checkout')).toBeOnTheScreen();
});

test("a failure in a sheet stops at its screen's error boundary", () => {
  class Boundary extends Component<PropsWithChildren> {
    override state = {message: ''};
    static getDerivedStateFromError = ({message}: Error) => ({message});
    override render = () =>
      this.state.message ? <Text>{this.state.message}</Text> : this.props.children;
  }
  function Broken(): never {
    throw new Error('Broken');
  }
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  show(
    <Boundary>
      <Sheet visible title="Card" onClose={() => {}}>
        <Broken />
      </Sheet>
    </Boundary>,
  );
  expect(screen.getByText('Broken')).toBeOnTheScreen();
  logged.mockRestore();
});

import type {Me} from '@carpool/core';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import {Provider} from 'react-redux';
import {sessionStarted} from '../../store/session';
import {createStore} from '../../startup/createStore';
import {PhotoEditor} from './PhotoEditor';

test('a refused photo permission is explained, with a way to Settings', async () => {
  jest.mocked(ImagePicker.openPicker).mockRejectedValue({code: 'E_NO_LIBRARY_PERMISSION'});
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const store = createStore();
  store.dispatch(sessionStarted({token: 'token', user: {name: 'Sam', photoUrl: null} as Me}));
  render(
    <Provider store={store}>
      <PhotoEditor />
    </Provider>,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Add photo'}));
  expect(await screen.findByText("Carpool can't open your photos")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Open Settings'}));
  expect(openSettings).toHaveBeenCalled();
});

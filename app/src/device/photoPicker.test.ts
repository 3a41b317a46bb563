import ImagePicker from 'react-native-image-crop-picker';
import {pickPhoto} from './photoPicker';

const openPicker = ImagePicker.openPicker as jest.Mock;

test.each(['/cache/a.jpg', 'file:///cache/a.jpg'])('%s becomes a file URL', async path => {
  openPicker.mockResolvedValueOnce({path, mime: 'image/jpeg'});
  expect(await pickPhoto()).toMatchObject({uri: 'file:///cache/a.jpg', type: 'image/jpeg'});
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('%s gives %s', async (code, result) => {
  openPicker.mockRejectedValueOnce({code});
  expect(await pickPhoto()).toBe(result);
});

test('an unreadable picture is not passed off as a cancel', async () => {
  openPicker.mockRejectedValueOnce({code: 'E_NO_IMAGE_DATA_FOUND'});
  await expect(pickPhoto()).rejects.toEqual({code: 'E_NO_IMAGE_DATA_FOUND'});
});

import {Linking} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import type {PhotoResult, PickedPhoto} from './types';

export type {PickedPhoto};

const AVATAR_PIXELS = 512;

/** Lets the student choose a picture and crop it square. Rejects if it can't be read. */
export async function pickPhoto(): Promise<PhotoResult> {
  try {
    const image = await ImagePicker.openPicker({
      mediaType: 'photo',
      cropping: true,
      cropperCircleOverlay: true,
      width: AVATAR_PIXELS,
      height: AVATAR_PIXELS,
      forceJpg: true,
    });
    // iOS answers with a bare path, Android with a URL.
    const uri = image.path.startsWith('/') ? `file://${image.path}` : image.path;
    return {uri, name: 'photo.jpg', type: image.mime};
  } catch (error) {
    const {code} = error as {code?: string};
    if (code === 'E_PICKER_CANCELLED') return 'cancelled';
    if (code === 'E_NO_LIBRARY_PERMISSION') return 'denied';
    throw error;
  }
}

export function photoFormData({uri, name, type}: PickedPhoto): FormData {
  const form = new FormData();
  // React Native's FormData reads the file at `uri`; the DOM's types know only Blob.
  form.append('photo', {uri, name, type} as unknown as Blob);
  return form;
}

/** Opens this app's page in the system settings, where a refusal can be undone. */
export function openSettings(): Promise<void> {
  return Linking.openSettings();
}

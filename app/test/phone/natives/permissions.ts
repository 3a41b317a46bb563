import {platform, type Permission, type Phone} from '../harness/phone';

export const isGranted = (phone: Phone, permission: Permission) =>
  phone.prompted.has(permission) && phone.allows[permission];

export function prompt(phone: Phone, permission: Permission) {
  phone.prompted.add(permission);
  return isGranted(phone, permission);
}

const DECLARED = {
  ios: 'ios.permission.LOCATION_WHEN_IN_USE',
  android: 'android.permission.ACCESS_COARSE_LOCATION',
};

/** iOS asks only once, so its first refusal is final. */
const REFUSAL = {ios: 'blocked', android: 'denied'};

export const permissions = (phone: Phone) => ({
  ...jest.requireActual('react-native-permissions/mock'),
  async request(name: string) {
    if (name !== DECLARED[platform]) return 'unavailable';
    return prompt(phone, 'location') ? 'granted' : REFUSAL[platform];
  },
});

export const geolocation = (phone: Phone) => ({
  setRNConfiguration() {},
  getCurrentPosition(found: (position: object) => void, failed: (error: object) => void) {
    if (isGranted(phone, 'location')) found({coords: phone.position, timestamp: Date.now()});
    else failed({code: 1, message: 'Location permission was not granted.'});
  },
});

const refusal = (code: string) => Object.assign(new Error(code), {code});

export const imagePicker = (phone: Phone) => ({
  async openPicker() {
    if (!prompt(phone, 'photos')) throw refusal('E_NO_LIBRARY_PERMISSION');
    if (!phone.photo) throw refusal('E_PICKER_CANCELLED');
    const uri = 'file:///tmp/picked.jpg';
    phone.files.set(uri, phone.photo);
    const path = platform === 'ios' ? uri.replace('file://', '') : uri;
    return {path, mime: 'image/jpeg', size: phone.photo.length};
  },
});

import AsyncStorage from '@react-native-async-storage/async-storage';

// It tells the server that this device is no stranger to the account, so that others' wrong
// passwords can't lock it out. It grants nothing and names nobody, so it outlives sign-out.
const KEY = 'carpool.device-token';

export const readDeviceToken = async (): Promise<string | undefined> =>
  (await AsyncStorage.getItem(KEY).catch(() => null)) ?? undefined;

export const saveDeviceToken = (token: string): Promise<void> =>
  AsyncStorage.setItem(KEY, token).catch(() => undefined);

import type {Notification} from '@notifee/react-native';

export const SERVER = 'https://carpool.test';
export const WINDOW = {width: 390, height: 844};
export const platform = (globalThis as {PLATFORM?: 'ios' | 'android'}).PLATFORM!;

export type Permission = 'location' | 'photos' | 'notifications';

/** What belongs to the phone and not to the app, and so outlives a restart. */
export const createPhone = (serverUrl: string) => ({
  /** Where the network finds `SERVER`. It reaches nothing else. */
  serverUrl,
  online: true,
  keychain: new Map<string, {username: string; password: string}>(),
  storage: new Map<string, string>(),
  files: new Map<string, Uint8Array>(),
  /** What the student says to each permission prompt. */
  allows: {location: true, photos: true, notifications: true} as Record<Permission, boolean>,
  prompted: new Set<Permission>(),
  position: {latitude: 42.44, longitude: -76.5},
  /** The JPEG that the student picks. Without one, they cancel. */
  photo: undefined as Uint8Array | undefined,
  notifications: new Map<string, Notification>(),
  /** Notifications that wait for their time. */
  reminders: new Map<string, {notification: Notification; timestamp: number}>(),
  /** What the app handed to the system: addresses, shared text, and `settings`. */
  opened: [] as string[],
  shared: [] as string[],
  /** What a screen reader was told to say. */
  announced: [] as string[],
  appState: 'active' as 'active' | 'background',
});

export type Phone = ReturnType<typeof createPhone>;

/** One run of the app, from its launch until it is closed. */
export interface Run {
  phone: Phone;
  link?: string;
  tapped?: Notification;
  /** Sends an event from the native side. */
  emit(name: string, payload?: unknown): void;
  listen<Payload>(name: string, listener: (payload: Payload) => void): () => void;
  /** Aborts when the app is closed. */
  ended: AbortSignal;
}

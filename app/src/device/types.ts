// What each phone module and its browser twin have in common.
import type {ReactNode, Ref} from 'react';
import type {ScrollView, ScrollViewProps, StyleProp, ViewStyle} from 'react-native';

export interface Settings {
  /** The server's origin, with no slash at the end. */
  apiUrl: string;
  /** Empty when no Google Maps key is set. */
  mapsKey: string;
  webAppUrl: string;
}

export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

export interface Position {
  lat: number;
  lng: number;
}
export type PositionResult = Position | 'denied' | 'unavailable';

export interface PickedPhoto {
  /** Can be shown in an Image straight away. */
  uri: string;
  name: string;
  type: string;
  /** The bytes, in a browser. Phones upload from `uri`. */
  file?: Blob;
}
export type PhotoResult = PickedPhoto | 'cancelled' | 'denied';

export interface SharedLink {
  message: string;
  url?: string;
}
export type ShareResult = 'shared' | 'copied' | 'cancelled';

export interface LocalNotification {
  /** Showing the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Handed to the `onNotificationTap` listener. */
  path: string;
}

export interface Reminder extends LocalNotification {
  /** On the phone's clock. One whose time has passed isn't shown, but stays if it is showing. */
  showAt: number;
}

export interface GradientProps {
  /** Runs from the top left corner to the bottom right. */
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface WallClockPickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD, as are `min` and `max`, or HH:mm. */
  value: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
  /** A browser lets her type a day that is unfinished or out of range. With this, it stays typed. */
  onInvalid?: () => void;
  /** For screen readers; the caller draws the visible label. */
  label: string;
}

export interface KeyboardScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export interface GoogleRouteMapProps {
  /** The driver's whole route. */
  line: readonly Position[];
  /** The part of it that the rider travels. */
  leg: readonly Position[];
  pickup: Position;
  dropoff: Position;
  /** The places that she searched for, where they aren't her stops. */
  asked: readonly Position[];
  colors: Record<'line' | 'leg' | 'pickup' | 'dropoff' | 'asked', string>;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A phone sends the token as a header. A browser can't, and asks for a ticket. */
export interface SocketCredentials {
  token: string;
  getTicket(): Promise<string>;
}

export interface LayerProps {
  label: string;
  /** Another layer lies over this one. */
  covered: boolean;
  /** Back, Escape or a screen reader's own gesture for them. */
  onClose: () => void;
  children: ReactNode;
}

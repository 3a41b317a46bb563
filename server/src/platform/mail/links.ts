import type {Services} from '../services';

/** The address that opens a screen, such as `bookings/<id>`, in the app or the browser. */
export const appLink = ({settings}: Services, path: string): string =>
  `${settings.publicUrl}/app/${path}`;

import type {SocketCredentials} from './types';

export async function openSocket(url: string, {token}: SocketCredentials): Promise<WebSocket> {
  // Only React Native's WebSocket takes headers, which the browser's type doesn't know.
  const PhoneSocket = WebSocket as new (
    url: string,
    protocols: string[],
    options: object,
  ) => WebSocket;
  return new PhoneSocket(url, [], {headers: {Authorization: `Bearer ${token}`}});
}

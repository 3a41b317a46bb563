import {WebSocket} from 'ws';
import {SERVER, type Run} from '../harness/phone';
import {reach} from './http';

/** The native module under React Native's own WebSocket. */
export function webSockets({phone, emit, listen, ended}: Run) {
  const sockets = new Map<number, WebSocket>();
  const cutAll = () => sockets.forEach(socket => socket.terminate());
  ended.addEventListener('abort', cutAll);
  listen('connectivity', () => phone.online || cutAll());

  async function open(url: string, protocols: string[] | null, headers: object, id: number) {
    // Both platforms name the server itself as the origin.
    const options = {headers: {origin: SERVER, ...headers}};
    const socket = new WebSocket(reach(phone, url).replace('http', 'ws'), protocols ?? [], options);
    sockets.set(id, socket);
    socket.on('open', () => emit('websocketOpen', {id, protocol: socket.protocol}));
    socket.on('message', data => emit('websocketMessage', {id, type: 'text', data: String(data)}));
    socket.on('close', (code, why) => emit('websocketClosed', {id, code, reason: String(why)}));
    socket.on('error', ({message}) => emit('websocketFailed', {id, message}));
  }

  return {
    connect(url: string, protocols: string[] | null, {headers}: {headers: object}, id: number) {
      open(url, protocols, headers, id).catch(({message}) =>
        emit('websocketFailed', {id, message}),
      );
    },
    send: (text: string, id: number) => sockets.get(id)?.send(text),
    close: (code: number, reason: string, id: number) => sockets.get(id)?.close(code, reason),
    addListener() {},
    removeListeners() {},
  };
}

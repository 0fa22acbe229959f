import type { OpenSocket } from '../platform.ts';

/** Node, browsers and React Native all have the standard `WebSocket`. */
export const openWebSocket: OpenSocket = (url, events) => {
  const socket = new WebSocket(url);
  socket.binaryType = 'arraybuffer';
  socket.onopen = () => events.onOpen();
  socket.onmessage = ({ data }) => events.onMessage(new Uint8Array(data as ArrayBuffer));
  socket.onclose = () => events.onClose();
  return {
    send: (bytes) => socket.send(bytes as Uint8Array<ArrayBuffer>),
    close: () => socket.close(),
  };
};

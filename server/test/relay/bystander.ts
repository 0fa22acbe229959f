import { createSocket } from 'node:dgram';
import { once } from 'node:events';

/** A UDP service of the test's own, which a relay should never reach. */
export async function startBystander(ip: string) {
  const socket = createSocket('udp4').bind(0, ip);
  await once(socket, 'listening');
  const received: string[] = [];
  socket.on('message', (packet) => received.push(packet.toString()));
  return {
    address: { ip, port: socket.address().port },
    received,
    close: () => void socket.close(),
  };
}

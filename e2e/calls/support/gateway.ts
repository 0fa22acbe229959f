/** Carries the app's HTTP and WebSocket traffic to the server, as a network between them would. */
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

/** `delayMs` is added each way. */
export async function startGateway(
  serverPort: number,
  { delayMs = 0, listener }: { delayMs?: number; listener?: Server },
) {
  const front = listener ?? createServer().listen(0, '127.0.0.1');
  if (!listener) await once(front, 'listening');
  const sockets = new Set<Socket>();

  function carry(from: Socket, to: Socket): void {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => setTimeout(() => to.write(bytes), delayMs));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      setTimeout(() => to.end(), delayMs);
    });
  }
  front.on('connection', (device) => {
    const server = connect(serverPort, '127.0.0.1');
    carry(device, server);
    carry(server, device);
  });

  const { address, port } = front.address() as AddressInfo;
  return {
    /** Sends a browser's `localhost` here, and lets it look up nothing else. */
    browserArgument: `--host-resolver-rules=MAP localhost ${address}:${port}, MAP * ~NOTFOUND, EXCLUDE ${address}`,
    close() {
      front.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** A minimal TURN client: enough to take an address from a relay and send through it. */
import { Socket, wire, type Address } from 'turn-server';

const RETRANSMIT_MS = 250;
const XOR_RELAYED_ADDRESS = 0x0016;

interface Reply {
  getAttribute(type: number): unknown;
}

export interface TurnClient {
  allocate(): Promise<Address>;
  permit(peer: Address): Promise<unknown>;
  send(peer: Address, payload: Uint8Array): void;
  onData(listener: (peer: Address, payload: Uint8Array) => void): void;
  /** Gives the address back, if there is one, and disconnects. */
  close(): Promise<void>;
}

/** Every step rejects with a reason fit for an operator, at the latest when `signal` aborts. */
export async function connectTurnClient(
  url: string,
  { username, credential }: { username: string; credential: string },
  signal: AbortSignal,
): Promise<TurnClient> {
  const uri = wire.parseUri(url);
  if (!uri) throw new Error('not a TURN address');
  const transportType = uri.secure ? 'tls' : uri.transport;
  const socket = new Socket({
    server: uri.host,
    port: uri.port,
    transportType,
    username,
    password: credential,
    authMech: 'long-term',
    rto: transportType === 'udp' ? RETRANSMIT_MS : null,
  });

  let pending: { resolve(reply: Reply): void; reject(error: Error): void } | undefined;
  const giveUp = (): void => pending?.reject(new Error('no answer'));
  signal.addEventListener('abort', giveUp);
  socket.on('timeout', giveUp);
  socket.on('connect', (reply: Reply) => pending?.resolve(reply));
  socket.on('success', (reply: Reply) => pending?.resolve(reply));
  socket.on('error', (error) => pending?.reject(error));
  socket.on('error_response', (_reply: Reply, error: { code: number } | null) =>
    pending?.reject(new Error(`refused with code ${error?.code}`)),
  );
  const ask = (start: () => void): Promise<Reply> =>
    new Promise((resolve, reject) => {
      pending = { resolve, reject };
      if (signal.aborted) giveUp();
      else start();
    });

  await ask(() => socket.connect()).catch((error: unknown) => {
    socket.close();
    throw error;
  });
  let allocated = false;
  return {
    async allocate() {
      const reply = await ask(() => socket.allocate());
      allocated = true;
      return reply.getAttribute(XOR_RELAYED_ADDRESS) as Address;
    },
    permit: (peer) => ask(() => socket.createPermission(peer)),
    send: (peer, payload) => socket.send(peer, payload),
    onData: (listener) => void socket.on('data', listener),
    async close() {
      // The library declares an options object here, but reads the lifetime itself.
      const release = (): void => socket.refresh(0 as never);
      // An address that is not given back expires by itself.
      if (allocated) await ask(release).catch(() => undefined);
      socket.close();
    },
  };
}

/** The server side of turn-server's protocol engine, whose own declarations leave most of it out. */
import { Session, type Address } from 'turn-server';

type Decide = (allowed: boolean) => void;

export interface PendingAllocation {
  username: string;
  confirm(address: Address): void;
  reject(): void;
}

interface SessionEvents {
  message(packet: Uint8Array): void;
  error(): void;
  authenticate(username: string, realm: string, answer: (password: string | null) => void): void;
  beforePermission(request: { peer: Address }, decide: Decide): void;
  beforeChannelBind(request: { peer: Address }, decide: Decide): void;
  beforeConnect(request: unknown, decide: Decide): void;
  allocate(allocation: PendingAllocation): void;
  'allocate:expired'(): void;
  /** A Send indication. */
  relay(peer: Address, payload: Uint8Array): void;
  /** A ChannelData message. */
  data(peer: Address, payload: Uint8Array): void;
}

export interface TurnSession {
  on<Name extends keyof SessionEvents>(name: Name, listener: SessionEvents[Name]): void;
  message(packet: Uint8Array): void;
  hasPermission(ip: string): boolean;
  getChannelByPeer(ip: string, port: number): number | null;
  sendChannelData(channel: number, payload: Uint8Array): void;
  sendData(peer: Address, payload: Uint8Array): void;
  close(): void;
}

export function createTurnSession(source: Address): TurnSession {
  const options = { isServer: true, authMech: 'long-term', realm: 'bulkhead', source };
  return new Session(options) as unknown as TurnSession;
}

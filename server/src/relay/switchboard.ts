/**
 * A TURN server (RFC 8656) whose relayed addresses exist only in memory. It hands a packet from
 * one allocation straight to another of the same call and opens no socket of its own, so it cannot
 * be turned on any other host or port, and needs no port range or knowledge of its public address.
 */
import { randomInt } from 'node:crypto';
import {
  MAX_ALLOCATIONS_PER_PERSON,
  MAX_RELAY_ALLOCATIONS,
  MAX_RELAY_STRANGERS,
  MAX_RELAYED_BYTES_PER_SECOND,
  MAX_RELAYED_PACKET_BYTES,
  RELAY_IDLE_MS,
} from '@bulkhead/protocol/limits/media';
import { wire, type Address } from 'turn-server';
import type { Clock } from '../clock.ts';
import { passwordFor, readTicket, type Ticket } from './credentials.ts';
import { createTurnSession, type PendingAllocation, type TurnSession } from './turnSession.ts';

/** Only a label inside TURN messages, and reserved for documentation (RFC 5737). */
const RELAYED_IP = '203.0.113.1';
const LOWEST_PORT = 1024;
const PORT_COUNT = 65_536;

const STUN_CLASS_BITS = 0x0110;
/** Binding keeps a path open, and Send needs an allocation that a checked request made. */
const ALLOWED_INDICATIONS = [0x0011, 0x0016];

/** The library checks credentials on requests only, yet acts on any method sent as an indication. */
function isCheckedOrHarmless([high = 0, low = 0]: Uint8Array): boolean {
  const type = (high << 8) | low;
  return (type & STUN_CLASS_BITS) === 0 || ALLOWED_INDICATIONS.includes(type);
}

interface Client {
  key: string;
  session: TurnSession;
  allocation: { username: string; ticket: Ticket; port: number } | null;
  heardAt: number;
  spent: { second: number; bytes: number };
}

export class Switchboard {
  readonly #secret: string;
  readonly #clock: Clock;
  readonly #send: (packet: Uint8Array, to: Address) => void;
  readonly #strangers = new Map<string, Client>();
  readonly #bySource = new Map<string, Client>();
  readonly #byPort = new Map<number, Client>();
  readonly #heldBy = new Map<string, number>();

  constructor(secret: string, clock: Clock, send: (packet: Uint8Array, to: Address) => void) {
    this.#secret = secret;
    this.#clock = clock;
    this.#send = send;
  }

  get allocations(): number {
    return this.#byPort.size;
  }

  get strangers(): number {
    return this.#strangers.size;
  }

  receive(packet: Uint8Array, source: Address): void {
    if (packet.length > MAX_RELAYED_PACKET_BYTES) return;
    const key = `${source.ip} ${source.port}`;
    const known = this.#bySource.get(key) ?? this.#strangers.get(key);
    if (wire.is_stun(packet) ? !isCheckedOrHarmless(packet) : !known) return;
    const client = known ?? this.#greet(key, source);
    client.heardAt = this.#clock.now();
    client.session.message(packet);
  }

  /** Frees what devices left behind when they crashed or changed network. */
  dropIdle(): void {
    const cutoff = this.#clock.now() - RELAY_IDLE_MS;
    for (const client of this.#clients()) if (client.heardAt <= cutoff) this.#drop(client);
  }

  close(): void {
    for (const client of this.#clients()) this.#drop(client);
  }

  #clients(): Client[] {
    return [...this.#bySource.values(), ...this.#strangers.values()];
  }

  #greet(key: string, source: Address): Client {
    const [oldest] = this.#strangers.values();
    if (oldest && this.#strangers.size >= MAX_RELAY_STRANGERS) this.#drop(oldest);

    const session = createTurnSession(source);
    const client: Client = {
      key,
      session,
      allocation: null,
      heardAt: 0,
      spent: { second: 0, bytes: 0 },
    };
    this.#strangers.set(key, client);
    session.on('message', (packet) => this.#send(packet, source));
    // A packet that cannot be decoded is dropped, like any other noise on a public port.
    session.on('error', () => undefined);
    session.on('authenticate', (username, _realm, answer) =>
      answer(this.#password(client, username)),
    );
    session.on('allocate', (pending) => this.#allocate(client, pending));
    session.on('allocate:expired', () => this.#release(client));
    session.on('beforePermission', ({ peer }, decide) => decide(peer.ip === RELAYED_IP));
    session.on('beforeChannelBind', ({ peer }, decide) => decide(peer.ip === RELAYED_IP));
    session.on('beforeConnect', (_request, decide) => decide(false));
    session.on('relay', (peer, payload) => this.#forward(client, peer, payload));
    session.on('data', (peer, payload) => this.#forward(client, peer, payload));
    return client;
  }

  /** WebRTC refreshes with the credentials that it began with, so expiry only bars a new start. */
  #password(client: Client, username: string): string | null {
    const fresh = (readTicket(username)?.expiresAt ?? 0) > this.#clock.now();
    const allowed = fresh || client.allocation?.username === username;
    return allowed ? passwordFor(this.#secret, username) : null;
  }

  #allocate(client: Client, pending: PendingAllocation): void {
    const { username } = pending;
    const ticket = readTicket(username);
    const held = this.#heldBy.get(ticket?.holder ?? '') ?? 0;
    if (
      !ticket ||
      held >= MAX_ALLOCATIONS_PER_PERSON ||
      this.allocations >= MAX_RELAY_ALLOCATIONS
    ) {
      return pending.reject();
    }
    let port: number;
    do port = randomInt(LOWEST_PORT, PORT_COUNT);
    while (this.#byPort.has(port));

    client.allocation = { username, ticket, port };
    this.#heldBy.set(ticket.holder, held + 1);
    this.#strangers.delete(client.key);
    this.#bySource.set(client.key, client);
    this.#byPort.set(port, client);
    pending.confirm({ ip: RELAYED_IP, port });
  }

  #release(client: Client): void {
    if (!client.allocation) return;
    const { ticket, port } = client.allocation;
    client.allocation = null;
    this.#bySource.delete(client.key);
    this.#byPort.delete(port);
    const held = (this.#heldBy.get(ticket.holder) ?? 1) - 1;
    if (held > 0) this.#heldBy.set(ticket.holder, held);
    else this.#heldBy.delete(ticket.holder);
  }

  #drop(client: Client): void {
    client.session.close();
    this.#strangers.delete(client.key);
  }

  #forward(sender: Client, peer: Address, payload: Uint8Array): void {
    const from = sender.allocation;
    const recipient = this.#byPort.get(peer.port);
    if (!from || recipient?.allocation?.ticket.call !== from.ticket.call) return;
    const { session } = recipient;
    if (!session.hasPermission(RELAYED_IP) || !this.#afford(sender, payload.length)) return;
    const channel = session.getChannelByPeer(RELAYED_IP, from.port);
    if (channel === null) session.sendData({ ip: RELAYED_IP, port: from.port }, payload);
    else session.sendChannelData(channel, payload);
  }

  #afford(client: Client, bytes: number): boolean {
    const second = Math.floor(client.heardAt / 1000);
    if (client.spent.second !== second) client.spent = { second, bytes: 0 };
    client.spent.bytes += bytes;
    return client.spent.bytes <= MAX_RELAYED_BYTES_PER_SECOND;
  }
}

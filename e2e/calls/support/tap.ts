/** Stands between devices and a UDP relay, to record what the relay sees and to delay it. */
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

export const IP_AND_UDP_HEADER_BYTES = 28;

export interface Captured {
  /** The tag that the person's credentials carry. */
  sender: string | undefined;
  /** As sent, with its TURN framing. */
  bytes: number;
  /** What the device asked the relay to pass on, if anything. */
  payload: Buffer | null;
}

export interface Tap {
  port: number;
  /** Everything that devices have sent. */
  captured: Captured[];
  close(): void;
}

const USERNAME = /[\da-f]{20}-[\da-f]{20}/;
const STUN_HEADER_BYTES = 20;
const SEND_INDICATION = 0x0016;
const DATA_ATTRIBUTE = 0x0013;

function payloadOf(packet: Buffer): Buffer | null {
  const isChannelData = packet[0]! >> 6 === 1;
  if (isChannelData) return packet.subarray(4, 4 + packet.readUInt16BE(2));
  if (packet.readUInt16BE(0) !== SEND_INDICATION) return null;
  for (let at = STUN_HEADER_BYTES; at < packet.length;) {
    const length = packet.readUInt16BE(at + 2);
    if (packet.readUInt16BE(at) === DATA_ATTRIBUTE) return packet.subarray(at + 4, at + 4 + length);
    at += 4 + Math.ceil(length / 4) * 4;
  }
  return null;
}

/** RTP shares its first byte with RTCP, whose packet types are 192 to 223 (RFC 5761). */
export const audioPackets = (captured: Captured[]) =>
  captured.filter(
    (packet): packet is Captured & { payload: Buffer } =>
      packet.payload !== null &&
      packet.payload[0]! >> 6 === 2 &&
      (packet.payload[1]! < 192 || packet.payload[1]! > 223),
  );

async function loopbackSocket(): Promise<Socket> {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  return socket;
}

/** `delayMs` is added each way between a device and the relay. */
export async function startTap(
  relayPort: number,
  { delayMs = 0, socket }: { delayMs?: number; socket?: Socket } = {},
): Promise<Tap> {
  const front = socket ?? (await loopbackSocket());
  const backs = new Map<string, Socket>();
  const captured: Captured[] = [];
  const senders: Record<string, string | undefined> = {};
  let open = true;
  const later = (send: () => void) =>
    delayMs ? setTimeout(() => open && send(), delayMs) : send();

  front.on('message', (packet, { address, port }) => {
    const flow = `${address}:${port}`;
    senders[flow] ??= USERNAME.exec(packet.toString('latin1'))?.[0];
    captured.push({ sender: senders[flow], bytes: packet.length, payload: payloadOf(packet) });
    if (!backs.has(flow)) {
      const back = createSocket('udp4').bind(0, '127.0.0.1');
      back.on('message', (reply) => later(() => front.send(reply, port, address)));
      backs.set(flow, back);
    }
    later(() => backs.get(flow)!.send(packet, relayPort, '127.0.0.1'));
  });

  return {
    port: front.address().port,
    captured,
    close() {
      open = false;
      for (const each of [front, ...backs.values()]) each.close();
    },
  };
}

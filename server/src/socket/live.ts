/**
 * Frames and disconnections for whoever is online, on whichever node. Nothing here is stored, and
 * reach is the caller's to check. Pass a write to act when it commits, or the bus to act now.
 */
import type { LiveEvent } from '@bulkhead/protocol/frames';
import type { Frame } from '@bulkhead/protocol/framing';
import { type Publisher, topic } from '../cluster/bus.ts';

export type Audience =
  | { deviceIds: readonly string[] }
  | { userIds: readonly string[]; exceptDeviceId?: string }
  | { workspaceId: string };

export type EndCode = Extract<LiveEvent, { event: 'session.ended' }>['code'];

export const LIVE_FRAME = topic<{ audience: Audience; frame: Frame }>('socket.frame');
export const DISCONNECT = topic<{ audience: Audience; code: EndCode }>('socket.disconnect');

/** A `wake` frame goes only to `wake` connections, and any other frame only to full ones. */
export function sendLive(publisher: Publisher, audience: Audience, frame: Frame): void {
  publisher.publish(LIVE_FRAME, { audience, frame });
}

/** Closes their sockets, wake-up listeners included, and tells them `code`. */
export function disconnect(publisher: Publisher, audience: Audience, code: EndCode): void {
  publisher.publish(DISCONNECT, { audience, code });
}

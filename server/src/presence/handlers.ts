import { watchPresence } from '@bulkhead/protocol/frames';
import { type FrameHandler, frameHandler } from '../socket/handler.ts';

export const presenceHandlers: FrameHandler[] = [
  frameHandler(watchPresence, 'reach', ({ fields, session, services }) =>
    services.messaging.presence.watch(session, fields.userId),
  ),
];

import { broadcastHandlers } from '../broadcasts/handlers.ts';
import { callHandlers } from '../calls/handlers.ts';
import { chatHandlers } from '../chats/handlers.ts';
import { messageHandlers } from '../messages/handlers.ts';
import { presenceHandlers } from '../presence/handlers.ts';
import { recoveryHandlers } from '../restore/routes.ts';
import type { FrameHandler } from './handler.ts';

/** Every request that a connection may make after its `hello`. */
export const FRAME_HANDLERS: readonly FrameHandler[] = [
  ...messageHandlers,
  ...chatHandlers,
  ...broadcastHandlers,
  ...presenceHandlers,
  ...callHandlers,
  ...recoveryHandlers,
];

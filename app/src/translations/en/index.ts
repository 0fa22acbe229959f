import { admin } from './admin';
import { callNotifications } from './callNotifications';
import { calls } from './calls';
import { chats } from './chats';
import { common } from './common';
import { contacts } from './contacts';
import { conversation } from './conversation';
import { device } from './device';
import { errors } from './errors';
import { files } from './files';
import { settings } from './settings';
import { signIn } from './signIn';

export const en = {
  admin,
  callNotifications,
  calls,
  chats,
  common,
  contacts,
  conversation,
  device,
  errors,
  files,
  settings,
  signIn,
} as const;

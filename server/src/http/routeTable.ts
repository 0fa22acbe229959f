import { accountRoutes } from '../accounts/routes.ts';
import { signInRoutes } from '../accounts/signInRoutes.ts';
import { adminRoutes } from '../admin/routes.ts';
import { attachmentRoutes } from '../attachments/routes.ts';
import { deviceRoutes } from '../devices/routes.ts';
import { directoryRoutes } from '../directory/routes.ts';
import { documentRoutes } from '../documents/routes.ts';
import { messagingRoutes } from '../messaging.ts';
import { recoveryRoutes } from '../restore/routes.ts';
import { workspaceRoutes } from '../workspaces/routes.ts';
import type { Route } from './route.ts';
import { serviceRoutes } from './serviceRoutes.ts';

/** Every HTTP route. Besides these, the server answers only the socket and the browser app's files. */
export const ROUTES: readonly Route[] = [
  ...serviceRoutes,
  ...workspaceRoutes,
  ...signInRoutes,
  ...accountRoutes,
  ...deviceRoutes,
  ...directoryRoutes,
  ...messagingRoutes,
  ...attachmentRoutes,
  ...documentRoutes,
  ...adminRoutes,
  ...recoveryRoutes,
];

import type { ActiveAccount } from '../context/MembershipContext';
import type { TabRoutes } from './routes';

export type TabName = keyof TabRoutes;

export const tabsOf = ({ adminOnly, me }: ActiveAccount): TabName[] => [
  ...(adminOnly ? [] : (['Chats', 'Calls', 'Contacts'] as const)),
  'Settings',
  ...(me.role === 'admin' ? (['Admin'] as const) : []),
];

export function firstTabOf({ adminOnly, me }: ActiveAccount): TabName {
  if (!adminOnly) return 'Chats';
  return me.role === 'admin' ? 'Admin' : 'Settings';
}

import type { ChatSummary } from '@bulkhead/client';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Avatar } from '../Avatar';

const ICONS = { direct: undefined, group: Users, broadcast: Megaphone };

interface Props {
  chat: ChatSummary;
  size: number;
  ringed?: boolean;
}

export const ChatAvatar = ({ chat, ...look }: Props): ReactElement => (
  <Avatar name={chat.title ?? '?'} icon={ICONS[chat.type]} {...look} />
);
